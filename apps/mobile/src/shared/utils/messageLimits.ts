/** UTF-8 bytes of a text message or a caption. */
export const MAX_TEXT_BYTES = 64 * 1024;
export const MAX_THUMBNAIL_LENGTH = 24 * 1024;
export const MAX_WAVEFORM_LENGTH = 128;
export const MAX_VOICE_DURATION_MS = 15 * 60 * 1000;
export const MIN_POLL_OPTION_COUNT = 2;
export const MAX_POLL_OPTION_COUNT = 10;
export const MAX_POLL_QUESTION_LENGTH = 500;
export const MAX_POLL_OPTION_LENGTH = 200;
export const MAX_GROUP_NAME_LENGTH = 200;
/** Includes the creator. */
export const MAX_GROUP_MEMBER_COUNT = 1000;
export const DISAPPEAR_SECONDS_OPTIONS = [3600, 86_400, 604_800, 2_592_000] as const;
