export const MAX_GUEST_NAME_LENGTH = 40;
export const MAX_MEETING_TITLE_LENGTH = 100;
export const MAX_MEETING_INVITEE_COUNT = 99;
/** In UTF-16 code units. Encrypted and encoded, it fits the relay's 15 KiB data packet. */
export const MAX_MEETING_MESSAGE_LENGTH = 2000;
/** The video tiles on one page of the grid. */
export const GRID_PAGE_SIZE = 6;
