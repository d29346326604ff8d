import type { unusedApps as english } from '../en/unusedApps';

export const unusedApps: typeof english = {};
