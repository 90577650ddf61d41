/** An alert in the chat: its preset in the reader's language, and the teacher's note. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Message } from '@halaqa/contract';
import { useFormatters } from '../../i18n/formatters';
import { AppText, Column, createStyles, getWashColor, IconAvatar, Row } from '../../ui';
import { LinkedText } from '../chat/lazy-linked-text';
import { ALERT_ICONS } from './alert-icons';

interface AlertBannerProps {
  message: Message;
  trailing: ReactNode;
}

export function AlertBanner({ message, trailing }: AlertBannerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const { alertPreset, text, createdAt } = message;
  if (!alertPreset) return null;
  return (
    <Row gap="xxs" style={styles.banner}>
      <IconAvatar icon={ALERT_ICONS[alertPreset]} tone="warning" />
      <Column fill style={styles.texts}>
        <AppText variant="bodyStrong" color="warning">
          {t(`alerts.presets.${alertPreset}`)}
        </AppText>
        {text ? <LinkedText text={text} align="start" /> : null}
        <AppText variant="caption" color="secondaryText">
          {t('alerts.byline', { time: formatTime(createdAt) })}
        </AppText>
      </Column>
      {trailing}
    </Row>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  banner: {
    paddingStart: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.card,

    backgroundColor: getWashColor(colors.warning),
  },
  texts: { paddingStart: spacing.md },
}));
