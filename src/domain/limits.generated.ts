// Generated from server/openapi.json by `npm run generate:api`.
export const MAX_NAME_LENGTH = 100;
export const MAX_EMAIL_LENGTH = 254;
export const EMAIL_PATTERN = "^[^\\s\\x00-\\x1f@<>(),;:\"\\\\]+@[^\\s\\x00-\\x1f@<>(),;:\"\\\\.]+(\\.[^\\s\\x00-\\x1f@<>(),;:\"\\\\.]+)+$";
export const MAX_PHONE_LENGTH = 40;
export const MAX_PHONE_COUNT = 10;
export const MAX_SHORT_TEXT_LENGTH = 200;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_TAG_LENGTH = 30;
export const MAX_SIX_THINGS_ITEM_LENGTH = 60;
export const MAX_PASSWORD_LENGTH = 256;
export const MAX_AMOUNT_CENTS = 9999999;
export const MAX_QUANTITY = 9999;
export const MAX_LINE_COUNT = 500;
export const MAX_RATE_PPM = 1000000;
export const MAX_PUSH_CHANGE_COUNT = 500;
export const MAX_PULL_PAGE_SIZE = 10000;
