import type { UsageBridge } from '../../services/bridge/usage';

/** When each package was last used, by package name; null without usage access. */
export async function readLastUsedTimes(
  bridge: Pick<UsageBridge, 'listLastUsedTimes'>,
): Promise<Map<string, number> | null> {
  const result = await bridge.listLastUsedTimes();
  return result.status === 'granted'
    ? new Map(result.value.map(({ packageName, lastUsedAt }) => [packageName, lastUsedAt]))
    : null;
}
