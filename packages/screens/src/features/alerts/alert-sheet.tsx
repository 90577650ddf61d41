/** The teacher's form for an alert. It stays mounted while closed, so a typed note is kept. */
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ALERT_PRESETS, AlertSendSchema, messageEndpoints } from '@halaqa/contract';
import { useAccount } from '../../app/contexts';
import { useClientId } from '../../hooks/use-client-id';
import { useSchemaForm } from '../../hooks/use-schema-form';
import {
  ChoiceRows,
  createStyles,
  FormTextField,
  ListRow,
  Sheet,
  SubmitButton,
  Touchable,
} from '../../ui';
import { useSetTeacherOnly } from '../chat/teacher-only';
import { useParticipation, useRoomId } from '../rooms/room-gate';
import { ALERT_ICONS } from './alert-icons';

const AlertFormSchema = AlertSendSchema.omit({ clientId: true });

interface AlertSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function AlertSheet({ isOpen, onClose }: AlertSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { api, rooms } = useAccount();
  const params = { roomId: useRoomId() };
  const { teacherOnly } = useParticipation();
  const setTeacherOnly = useSetTeacherOnly();
  const [isTeacherOnlyChecked, setIsTeacherOnlyChecked] = useState(false);
  const { getClientId, resetClientId } = useClientId();

  const form = useSchemaForm({
    schema: AlertFormSchema,
    defaultValues: { preset: 'quiet_please', note: '' },
    async onSubmit({ preset, note }) {
      const body = { clientId: getClientId([preset, note]), preset, note };
      rooms.receiveMessage(await api.call(messageEndpoints.sendAlert, { params, body }));
      if (preset === 'quiet_please' && isTeacherOnlyChecked) await setTeacherOnly(true);
      resetClientId();
      setIsTeacherOnlyChecked(false);
      form.setValue('note', '');
      onClose();
    },
  });
  const preset = form.watch('preset');

  if (!isOpen) return null;
  return (
    <Sheet title={t('alerts.send')} onClose={onClose}>
      <ChoiceRows
        label={t('alerts.preset')}
        choices={ALERT_PRESETS.map(value => ({
          value,
          label: t(`alerts.presets.${value}`),
          icon: ALERT_ICONS[value],
        }))}
        value={preset}
        onChange={value => form.setValue('preset', value)}
      />
      <FormTextField form={form} name="note" label={t('alerts.note')} hint={t('alerts.noteHint')} />
      {preset === 'quiet_please' && !teacherOnly && (
        <Touchable
          role="checkbox"
          aria-checked={isTeacherOnlyChecked}
          onPress={() => setIsTeacherOnlyChecked(!isTeacherOnlyChecked)}
          style={styles.checkbox}
        >
          <ListRow
            icon={isTeacherOnlyChecked ? SquareCheck : Square}
            title={t('teacherOnly.turnOn')}
            description={t('teacherOnly.hint')}
          />
        </Touchable>
      )}
      <SubmitButton form={form} label={t('alerts.send')} />
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({ checkbox: { marginHorizontal: -spacing.lg } }));
