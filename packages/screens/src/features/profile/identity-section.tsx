/** The user's real name, address and role, and the alias, which they can change. */
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { selectUser } from '@halaqa/client';
import { ProfileUpdateSchema } from '@halaqa/contract';
import { useAccount, useAccountSelector } from '../../app/contexts';
import { useSchemaForm } from '../../hooks/use-schema-form';
import {
  Avatar,
  FormTextField,
  Icon,
  ListRow,
  Row,
  Section,
  Sheet,
  SubmitButton,
  Tag,
  UserText,
} from '../../ui';

function AliasSheet({ alias, onClose }: { alias: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { profile } = useAccount();
  const form = useSchemaForm({
    schema: ProfileUpdateSchema,
    defaultValues: { alias },
    onSubmit: values => profile.update(values).then(onClose),
  });
  return (
    <Sheet title={t('profile.changeAlias')} onClose={onClose}>
      <FormTextField
        form={form}
        name="alias"
        autoFocus
        autoComplete="off"
        label={t('accounts.alias')}
        hint={t('profile.changeAliasHint')}
      />
      <SubmitButton form={form} label={t('common.save')} />
    </Sheet>
  );
}

export function IdentitySection(): ReactNode {
  const { t } = useTranslation();
  const user = useAccountSelector(selectUser);
  const [isEditingAlias, setIsEditingAlias] = useState(false);
  return (
    <>
      <Section>
        <ListRow
          leading={<Avatar id={user.id} name={user.alias} size="large" />}
          title={
            <Row wrap>
              <UserText text={user.fullName} variant="bodyStrong" style={styles.name} />
              <Tag label={t(`roles.${user.role}`)} />
            </Row>
          }
          description={user.email}
        />
        <ListRow
          title={t('accounts.alias')}
          description={user.alias}
          trailing={<Icon source={Pencil} color="primary" />}
          onPress={() => setIsEditingAlias(true)}
        />
      </Section>
      {isEditingAlias && <AliasSheet alias={user.alias} onClose={() => setIsEditingAlias(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ name: { maxWidth: '100%' } });
