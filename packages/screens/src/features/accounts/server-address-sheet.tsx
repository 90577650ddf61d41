/** Lets the user point the phone app at their university's server. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createApi } from '@halaqa/client';
import { healthEndpoints } from '@halaqa/contract';
import { useDevice, usePreferences } from '../../app/contexts';
import { useAction } from '../../hooks/use-action';
import { Button, INPUT_PRESETS, Notice, Sheet, TextField } from '../../ui';
import { parseServerAddress } from './server-address';

interface ServerAddressSheetProps {
  /** The server that an invitation names. It is used only if the user saves it. */
  suggestedUrl?: string;
  onClose: () => void;
}

export function ServerAddressSheet({ suggestedUrl, onClose }: ServerAddressSheetProps): ReactNode {
  const { t } = useTranslation();
  const { server } = useDevice();
  const { serverUrl, chooseServer } = usePreferences();
  const [address, setAddress] = useState(suggestedUrl ?? serverUrl);
  const [errorText, setErrorText] = useState<string>();

  const save = useAction(
    async () => {
      const url = parseServerAddress(address, server.allowsCleartext);
      if (!url) return setErrorText(t('welcome.serverInvalid'));
      await createApi(url).call(healthEndpoints.getHealth);
      await chooseServer(url);
      onClose();
    },
    () => setErrorText(t('welcome.serverUnreachable'))
  );

  return (
    <Sheet title={t('welcome.chooseServer')} onClose={onClose}>
      {suggestedUrl !== undefined && (
        <Notice tone="warning" text={t('invitations.serverWarning')} />
      )}
      <TextField
        {...INPUT_PRESETS.url}
        label={t('welcome.serverAddress')}
        hint={t('welcome.serverHint')}
        errorText={errorText}
        value={address}
        onChangeText={setAddress}
        onSubmitEditing={() => save.run()}
      />
      <Button label={t('common.save')} isPending={save.isPending} onPress={save.run} />
    </Sheet>
  );
}
