/** The lengths that `POST /config` accepts. Its schemas are not bundled into the app. */
export const MAX_TEXT_LENGTH = 1000;
export const MAX_CODE_LENGTH = 120;
