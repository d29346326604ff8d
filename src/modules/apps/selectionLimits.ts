export const MAX_SELECTED_APPS = 50;

/** A selection above this total shows a warning. */
export const LARGE_SELECTION_BYTES = 2_000_000_000;
