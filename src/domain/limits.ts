/** Text lengths count Unicode code points. Limits apply to input, never to a merge or a restore. */
export const MAX_TITLE_LENGTH = 120;
export const MAX_NOTES_LENGTH = 5000;
export const MAX_DETAIL_COUNT = 20;
export const MAX_DETAIL_LABEL_LENGTH = 60;
export const MAX_DETAIL_VALUE_LENGTH = 500;
export const MAX_REMINDER_COUNT = 5;
export const MAX_OFFSET_MINUTES = 525_600;
export const MAX_PRESET_COUNT = 20;
export const MAX_PRESET_LABEL_LENGTH = 40;
