export const unusedApps = {};
