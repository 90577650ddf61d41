/** Describes a message in one line, in the reader's language. */
import { SYSTEM_KEYS, type Message } from '@halaqa/contract';
import type { Translator } from '@halaqa/locales';

const MAX_SUMMARY_LENGTH = 200;

/** Undefined for images and voice notes, whose names are generated. */
export function getSharedFileName({ type, attachment }: Message): string | undefined {
  return type === 'file' || type === 'audio' ? attachment?.fileName : undefined;
}

export function describeMessage(t: Translator, message: Message): string {
  if (message.state === 'deleted') return t('chat.removed');
  if (message.alertPreset) {
    const preset = t(`alerts.presets.${message.alertPreset}`);
    return message.text ? t('alerts.summary', { preset, note: message.text }) : preset;
  }
  const systemKey = SYSTEM_KEYS.find(key => key === message.systemKey);
  if (systemKey) return t(`systemMessages.${systemKey}`, { replace: message.systemParams });
  return message.text ?? getSharedFileName(message) ?? t(`chat.messageTypes.${message.type}`);
}

export function summarizeMessage(t: Translator, message: Message): string {
  const line = describeMessage(t, message).replace(/\s+/g, ' ');
  const summary = Array.from(line).slice(0, MAX_SUMMARY_LENGTH).join('');
  // The isolate keeps a link's punctuation in order inside right-to-left text.
  return summary.replace(/https?:\/\/([^\s\u2069]+)/gi, '\u2068$1\u2069');
}
