/** Input limits, shared by the app's forms and the server's DTOs. */
export const MAX_ID_LENGTH = 200;
export const MAX_NAME_LENGTH = 120;
export const MAX_TEXT_LENGTH = 2000;
export const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const INVITE_CODE_LENGTH = 6;

export const MIN_TEMPERATURE_C = -40;
export const MAX_TEMPERATURE_C = 300;
export const MAX_POLAR_PCT = 40;
export const MAX_OIL_VOLUME_LITRES = 500;

export const MAX_SORT_ORDER = 100_000;
export const MAX_CALENDAR_ENTRY_COUNT = 6;
export const MAX_RECEPTION_ITEM_COUNT = 100;
export const MAX_BATCH_OPERATION_COUNT = 500;
export const MAX_JSON_DEPTH = 10;
export const MAX_JSON_KEY_COUNT = 100;
export const MAX_JSON_LIST_LENGTH = 1000;
export const MAX_BODY_BYTES = 5 * 1024 * 1024;
export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
