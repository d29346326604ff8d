export const USAGE_STATES = [];
