import type { UseQueryResult } from '@tanstack/react-query';
import type { UsageResult } from '../../services/bridge/usage';

/** A query that needs usage access, as a screen shows it. */
export type UsageState<Value> = (
  { status: 'loading' | 'error' | 'denied' } | { status: 'granted'; value: Value }
) & { refetch(): Promise<unknown> };

/** A failed refresh is an error, so that outdated figures are never shown as current. */
export function getUsageState<Value>(query: UseQueryResult<UsageResult<Value>>): UsageState<Value> {
  const { data, isError, refetch } = query;
  return isError ? { status: 'error', refetch } : { ...(data ?? { status: 'loading' }), refetch };
}

/** Has the status of the first of `states` that is not granted, or else all their values. */
export function combineUsageStates<Value>(states: UsageState<Value>[]): UsageState<Value[]> {
  const refetch = () => Promise.all(states.map(state => state.refetch()));
  const values: Value[] = [];
  for (const state of states) {
    if (state.status !== 'granted') {
      return { status: state.status, refetch };
    }
    values.push(state.value);
  }
  return { status: 'granted', value: values, refetch };
}

/**
 * Whether one grant card replaces both screen time and data. Network statistics take seconds, so
 * after a grant they are still `denied` when screen time has already arrived.
 */
export function isAccessDenied(screenTime: UsageState<unknown>, data: UsageState<unknown>) {
  return (
    screenTime.status === 'denied' || (screenTime.status === 'error' && data.status === 'denied')
  );
}
