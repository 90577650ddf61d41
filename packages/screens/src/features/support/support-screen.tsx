/** The form for an error report or feedback, and its confirmation. */
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { selectUser, uploadFile, type LocalFile } from '@halaqa/client';
import {
  supportEndpoints,
  TICKET_CATEGORIES,
  TicketCreateSchema,
  type TicketCreate,
} from '@halaqa/contract';
import { useAccount, useAccountSelector, useDevice } from '../../app/contexts';
import { useClientId } from '../../hooks/use-client-id';
import { useSchemaForm } from '../../hooks/use-schema-form';
import { UnsavedChangesGuard } from '../../navigation/unsaved-changes-guard';
import {
  EmptyState,
  FormTextField,
  Screen,
  ScreenScroll,
  SelectField,
  SubmitButton,
} from '../../ui';
import { BackToRoomsButton } from '../rooms/back-to-rooms-button';
import { ScreenshotField } from './screenshot-field';

function TicketForm({ onSent }: { onSent: () => void }): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const { files } = useDevice();
  const { getClientId } = useClientId();
  const [screenshot, setScreenshot] = useState<LocalFile | null>(null);
  const [uploadedFraction, setUploadedFraction] = useState(0);

  async function sendTicket(values: TicketCreate): Promise<void> {
    setUploadedFraction(0);
    const upload =
      screenshot &&
      (await uploadFile(api, files, screenshot, {
        purpose: 'file',
        onProgress: setUploadedFraction,
      }));
    await api.call(supportEndpoints.createTicket, {
      body: { ...values, screenshotId: upload?.id, clientId: getClientId([values, screenshot]) },
    });
    onSent();
  }

  const form = useSchemaForm({
    schema: TicketCreateSchema,
    defaultValues: { category: 'bug', message: '' },
    onSubmit: sendTicket,
  });
  return (
    <ScreenScroll>
      <Controller
        control={form.control}
        name="category"
        render={({ field }) => (
          <SelectField
            label={t('support.category')}
            choices={TICKET_CATEGORIES.map(value => ({
              value,
              label: t(`support.categories.${value}`),
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        form={form}
        name="message"
        multiline
        label={t('support.message')}
        hint={t('support.messageHint')}
      />
      <ScreenshotField
        file={screenshot}
        onChange={setScreenshot}
        uploadedFraction={form.isSubmitting ? uploadedFraction : null}
      />
      <SubmitButton form={form} label={t('support.send')} />
      <UnsavedChangesGuard
        hasChanges={Boolean(form.formState.dirtyFields.message) || screenshot !== null}
      />
    </ScreenScroll>
  );
}

function TicketConfirmation(): ReactNode {
  const { t } = useTranslation();
  const email = useAccountSelector(state => selectUser(state).email);
  return (
    <EmptyState
      icon={CircleCheck}
      title={t('support.sent')}
      description={t('support.sentDescription', { email })}
    >
      <BackToRoomsButton />
    </EmptyState>
  );
}

export function SupportScreen(): ReactNode {
  const { t } = useTranslation();
  const [isSent, setIsSent] = useState(false);
  return (
    <Screen title={t('support.title')}>
      {isSent ? <TicketConfirmation /> : <TicketForm onSent={() => setIsSent(true)} />}
    </Screen>
  );
}
