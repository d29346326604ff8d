import type { UsageBridge } from '../../src/services/bridge/usage';
import type { FakePackages } from './createFakePackages';
import type { FakeSystemUi } from './createFakeSystemUi';

export function createFakeUsage(systemUi: FakeSystemUi, _packages: FakePackages) {
  const state = { hasAccess: true };
  const bridge = {
    hasUsageAccess: async () => state.hasAccess,
    openUsageSettings: async () =>
      systemUi.openPage({
        title: 'Usage access',
        choices: {
          Allow: () => (state.hasAccess = true),
          Deny: () => (state.hasAccess = false),
        },
      }),
  } as UsageBridge;
  return { state, bridge };
}
