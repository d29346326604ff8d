export const UPDATE_STATES = [];
