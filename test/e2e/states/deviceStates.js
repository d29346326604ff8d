export const DEVICE_STATES = [];
