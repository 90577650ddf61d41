export const chat = {
  empty: 'No messages yet',
  emptyShareCode: 'Share this code so that your students can join.',
  emptyStart: 'Say hello, or ask the first question.',
  removed: 'Message removed',
  sendStates: { pending: 'Pending', failed: 'Not sent' },
  messageTypes: {
    text: 'Message',
    image: 'Photo',
    gif: 'GIF',
    voice: 'Voice note',
    audio: 'Audio',
    file: 'File',
    alert: 'Alert',
    system: 'Room update',
  },
};
