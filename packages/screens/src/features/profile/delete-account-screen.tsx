/** Says what deleting the account erases and keeps, and asks for the password. */
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { selectRoomList, selectUser, type CachedRoom } from '@halaqa/client';
import { AccountDeletionSchema, accountEndpoints, hasErrorCode } from '@halaqa/contract';
import { useAccount, useAccountSelector, useClient } from '../../app/contexts';
import { useSchemaForm } from '../../hooks/use-schema-form';
import { useAppNavigation } from '../../navigation/routes';
import {
  Avatar,
  FormTextField,
  IconAvatar,
  INPUT_PRESETS,
  ListRow,
  Notice,
  Screen,
  ScreenScroll,
  Section,
  SubmitButton,
  useToast,
} from '../../ui';

function DeletionEffects(): ReactNode {
  const { t } = useTranslation();
  const isStudent = useAccountSelector(state => selectUser(state).role === 'student');
  return (
    <Section>
      <ListRow
        leading={<IconAvatar icon={UserRoundX} tone="danger" />}
        title={t('profile.deletion.erasedTitle')}
        description={t('profile.deletion.erased')}
      />
      <ListRow
        leading={<IconAvatar icon={MessagesSquare} />}
        title={t('profile.deletion.messagesTitle')}
        description={t('profile.deletion.messages')}
      />
      {isStudent && (
        <ListRow
          leading={<IconAvatar icon={ClipboardCheck} />}
          title={t('profile.deletion.workTitle')}
          description={t('profile.deletion.work')}
        />
      )}
    </Section>
  );
}

function OwnedRooms({ rooms }: { rooms: CachedRoom[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <Notice tone="warning" text={t('profile.deletion.ownedRooms')} />
      <Section>
        {rooms.map(({ summary: { id, title } }) => (
          <ListRow
            key={id}
            hasChevron
            leading={<Avatar id={id} name={title} />}
            title={title}
            onPress={() => navigation.navigate('RoomInfo', { roomId: id })}
          />
        ))}
      </Section>
    </>
  );
}

function DeletionForm(): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const account = useAccount();
  const showToast = useToast();

  async function deleteAccount(body: { password: string }): Promise<void> {
    try {
      await account.api.call(accountEndpoints.deleteAccount, { body });
    } catch (error) {
      if (!hasErrorCode(error, 'wrong_credentials')) throw error;
      return form.setError('password', { message: t('profile.deletion.wrongPassword') });
    }
    // The ended session may already have forced a sign-out, which keeps the outbox and drafts.
    await (client.getAccount() === account ? client.signOut() : account.eraseAll());
    showToast({ text: t('profile.deletion.done') });
  }

  const form = useSchemaForm({
    schema: AccountDeletionSchema,
    defaultValues: { password: '' },
    onSubmit: deleteAccount,
  });
  return (
    <>
      <FormTextField
        {...INPUT_PRESETS.password}
        form={form}
        name="password"
        autoComplete="current-password"
        label={t('accounts.password')}
        hint={t('profile.deletion.passwordHint')}
        // Closing the keyboard with its Enter key must not delete the account.
        onSubmitEditing={undefined}
      />
      <SubmitButton form={form} variant="danger" label={t('profile.deleteAccount')} />
    </>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const userId = useAccountSelector(state => selectUser(state).id);
  const ownedRooms = useAccountSelector(selectRoomList).filter(
    room => room.summary.ownerId === userId
  );
  return (
    <Screen title={t('profile.deleteAccount')}>
      <ScreenScroll>
        <DeletionEffects />
        {ownedRooms.length > 0 ? <OwnedRooms rooms={ownedRooms} /> : <DeletionForm />}
      </ScreenScroll>
    </Screen>
  );
}
