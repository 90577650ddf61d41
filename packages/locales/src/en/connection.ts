export const connection = {
  offline: 'Offline',
  pendingCount_one: '1 waiting to send',
  pendingCount_other: '{{count}} waiting to send',
};
