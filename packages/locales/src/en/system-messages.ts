export const systemMessages = {
  suspended: 'The teacher suspended your participation. You can still read. Only you see this.',
  unsuspended: 'You can take part again. Only you see this.',
};
