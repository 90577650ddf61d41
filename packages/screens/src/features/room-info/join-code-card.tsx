/** A closed room's code, for its owner to pass on. */
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../app/contexts';
import { useAction } from '../../hooks/use-action';
import { AppText, Card, Column, createStyles, IconButton, Row, useToast } from '../../ui';

export function JoinCodeCard({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const device = useDevice();
  const showToast = useToast();
  const copyCode = useAction(async () => {
    await device.copyText(code);
    showToast({ text: t('common.copied') });
  });
  return (
    <Card>
      <Row>
        <Column fill>
          <AppText variant="detail" color="secondaryText">
            {t('rooms.code')}
          </AppText>
          <AppText
            testID="join-code"
            selectable
            variant="display"
            color="primary"
            direction="ltr"
            style={styles.code}
          >
            {code}
          </AppText>
        </Column>
        <IconButton
          variant="secondary"
          icon={Copy}
          label={t('rooms.copyCode')}
          onPress={copyCode.run}
        />
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({ code: { letterSpacing: spacing.xs } }));
