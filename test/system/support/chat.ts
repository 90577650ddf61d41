/** Sends through the app's real outbox. */

export function buildTexts(count: number, prefix = 'Message') {
  return Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}`);
}

export async function queueTexts(device, roomId: string, texts: string[]) {
  for (const text of texts)
    await device.account.outbox.queueMessage({ roomId, type: 'text', text });
}
