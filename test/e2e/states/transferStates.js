export const TRANSFER_STATES = [];
