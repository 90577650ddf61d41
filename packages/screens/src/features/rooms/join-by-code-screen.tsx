import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode, JoinByCodeSchema, roomEndpoints } from '@halaqa/contract';
import { useAccount } from '../../app/contexts';
import { useSchemaForm } from '../../hooks/use-schema-form';
import { useAppNavigation } from '../../navigation/routes';
import { FormTextField, INPUT_PRESETS, Notice, Screen, ScreenScroll, SubmitButton } from '../../ui';

export function JoinByCodeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { api, rooms } = useAccount();

  async function joinRoom(body: { code: string }): Promise<void> {
    try {
      const room = await api.call(roomEndpoints.joinByCode, { body });
      rooms.receiveRoom(room);
      navigation.replace('RoomChat', { roomId: room.id });
    } catch (error) {
      if (!hasErrorCode(error, 'room_deleted', 'read_only')) throw error;
      const isArchived = hasErrorCode(error, 'read_only');
      const message = isArchived ? t('restrictions.archived') : t('rooms.deletedCode');
      form.setError('code', { message });
    }
  }

  const form = useSchemaForm({
    schema: JoinByCodeSchema,
    defaultValues: { code: '' },
    fieldByErrorCode: { code_not_found: 'code', removed: 'code' },
    onSubmit: joinRoom,
  });

  return (
    <Screen title={t('rooms.joinByCode')}>
      <ScreenScroll>
        <FormTextField
          {...INPUT_PRESETS.code}
          form={form}
          name="code"
          autoComplete="off"
          label={t('rooms.code')}
          hint={t('rooms.codeHint')}
        />
        <Notice text={t('rooms.realNameNotice')} />
        <SubmitButton form={form} label={t('rooms.join')} />
      </ScreenScroll>
    </Screen>
  );
}
