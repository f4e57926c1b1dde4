export const MAX_TITLE_LENGTH = 120;
export const MAX_NOTES_LENGTH = 10_000;
