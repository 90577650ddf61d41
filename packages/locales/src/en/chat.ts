export const chat = {
  empty: 'No messages yet',
  emptyShareCode: 'Share this code so that your students can join.',
  emptyStart: 'Say hello, or ask the first question.',
  removed: 'Message removed',
  newMessages: 'New messages',
  jumpToLatest: 'Go to the latest message',
  roomMenu: 'Room menu',
  messageMenu: 'Message actions',
  reply: 'Reply',
  replyingTo: 'Replying to {{name, isolate}}',
  cancelReply: 'Cancel the reply',
  earlierMessage: 'An earlier message',
  copyText: 'Copy text',
  delete: 'Delete',
  deleteTitle: 'Delete this message?',
  deleteWarning: 'It is removed for everyone in the room. This cannot be undone.',
  deleteWithFileWarning: 'It is removed for everyone, with its file. This cannot be undone.',
  deleteForEveryone: 'Delete for everyone',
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

export const pins = {
  title: 'Pinned messages',
  pinnedMessage: 'Pinned: {{text}}',
  pin: 'Pin',
  unpin: 'Unpin',
  replaceTitle: 'Replace a pinned message',
  replaceHint: 'A room can have three pinned messages. Choose the one to unpin.',
};

export const teacherOnly = {
  turnOn: 'Turn on teacher-only mode',
  turnOff: 'Turn off teacher-only mode',
  hint: 'Students can read and submit work, but cannot post.',
  active: 'Only you can post',
  end: 'Turn off',
};
