import { useShallow } from 'zustand/react/shallow';
import type { AppSummary } from '../../modules/apps/AppSummary';
import { describeUpdate, type UpdateDescription } from '../../modules/updates/describeUpdate';
import { useUpdateStore } from './useUpdateStore';

/** Causes a render only when the description of `app` itself changes. */
export function useUpdateDescription(app: AppSummary): UpdateDescription {
  return useUpdateStore(useShallow(state => describeUpdate(app, state)));
}
