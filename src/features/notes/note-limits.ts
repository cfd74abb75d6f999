export const MAX_PAGE_COUNT = 50;

export const MAX_PASTE_LENGTH = 100_000;

/** A page with fewer characters counts as empty. */
export const MIN_PAGE_TEXT_LENGTH = 20;
