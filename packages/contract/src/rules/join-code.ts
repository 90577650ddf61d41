/** The format of a closed room's join code. O, 0, I and 1 are excluded as easily confused. */
export const JOIN_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const JOIN_CODE_LENGTH = 6;
