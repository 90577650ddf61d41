export const browser = {
  chooseRoom: 'Choose a room',
  chooseRoomHint: 'Its messages and assignments open here.',
  needsHttps: 'Halaqa needs HTTPS',
  needsHttpsHint:
    "This address is not encrypted, so it cannot protect your password or messages. If the secure address does not open, ask your university's IT team to turn on HTTPS.",
  openSecureAddress: 'Open the secure address',
};
