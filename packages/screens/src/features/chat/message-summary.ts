/** Describes a message in one line, in the reader's language. */
import { SYSTEM_KEYS, type Message } from '@halaqa/contract';
import type { Translator } from '@halaqa/locales';

const MAX_SUMMARY_LENGTH = 200;

function describeMessage(t: Translator, message: Message): string {
  if (message.state === 'deleted') return t('chat.removed');
  if (message.alertPreset) {
    return [t(`alerts.presets.${message.alertPreset}`), message.text].filter(Boolean).join(': ');
  }
  const systemKey = SYSTEM_KEYS.find(key => key === message.systemKey);
  if (systemKey) return t(`systemMessages.${systemKey}`, { replace: message.systemParams });
  const fileName =
    message.type === 'file' || message.type === 'audio' ? message.attachment?.fileName : null;
  return message.text ?? fileName ?? t(`chat.messageTypes.${message.type}`);
}

export function summarizeMessage(t: Translator, message: Message): string {
  const line = describeMessage(t, message).replace(/\s+/g, ' ');
  return Array.from(line).slice(0, MAX_SUMMARY_LENGTH).join('');
}
