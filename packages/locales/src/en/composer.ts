export const composer = { placeholder: 'Write a message', send: 'Send' };
