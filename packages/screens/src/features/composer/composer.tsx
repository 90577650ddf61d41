/** Where a member writes, or the reason why they cannot. */
import Lock from 'lucide-react-native/icons/lock';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { memo, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { findPostingRestriction, isBlank, MessageTextSchema, parseInput } from '@halaqa/contract';
import { useAccount } from '../../app/contexts';
import { translateError } from '../../i18n/error-texts';
import { AppText, createStyles, Icon, IconButton, Row, useToast } from '../../ui';
import { useParticipation, useRoomId } from '../rooms/room-gate';
import { ComposerInput } from './composer-input';

interface ComposerProps {
  inputRef?: Ref<TextInput>;
  /** The message that the next one replies to. */
  replyToId?: string;
  onQueued?: () => void;
}

function ComposerForm({ inputRef, replyToId, onQueued }: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const showToast = useToast();
  const roomId = useRoomId();
  const { outbox, drafts } = useAccount();
  const [text, setText] = useState(() => drafts.get(roomId));

  function changeText(value: string): void {
    setText(value);
    drafts.save(roomId, value);
  }

  async function sendText(): Promise<void> {
    if (isBlank(text)) return;
    // The field empties at once for the next message; the stored draft covers the text until the
    // outbox holds it.
    setText('');
    try {
      await outbox.queueMessage({
        roomId,
        type: 'text',
        text: parseInput(MessageTextSchema, text),
        replyToId,
      });
      if (drafts.get(roomId) === text) drafts.save(roomId, '');
      onQueued?.();
    } catch (error) {
      setText(typedSince => text + typedSince);
      showToast({ text: translateError(t, error), tone: 'danger' });
    }
  }

  return (
    <Row style={styles.bar}>
      <ComposerInput
        ref={inputRef}
        aria-label={t('composer.placeholder')}
        placeholder={t('composer.placeholder')}
        value={text}
        onChangeText={changeText}
        onEnter={() => void sendText()}
      />
      <IconButton
        variant="primary"
        icon={SendHorizontal}
        isDirectional
        label={t('composer.send')}
        disabled={isBlank(text)}
        onPress={() => void sendText()}
      />
    </Row>
  );
}

export const Composer = memo(function Composer(props: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const restriction = findPostingRestriction(useParticipation());
  if (!restriction) return <ComposerForm {...props} />;
  return (
    <Row role="status" style={[styles.bar, styles.restricted]}>
      <Icon source={Lock} color="secondaryText" />
      <AppText color="secondaryText" style={styles.reason}>
        {t(`restrictions.${restriction}`)}
      </AppText>
    </Row>
  );
});

const useStyles = createStyles(({ colors, spacing }) => ({
  bar: {
    alignItems: 'flex-end',
    padding: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  restricted: { alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  reason: { flexShrink: 1 },
}));
