import { useQuery } from '@tanstack/react-query';
import {
  listHoldingApps,
  listPermissionNames,
  PERMISSION_TYPES,
  type PermissionType,
} from '../../modules/permissions/permissionTypes';
import { useServices } from '../../services/ServicesContext';
import { PACKAGES_QUERY_KEY, useAppList } from '../apps/useAppList';

/** The apps that hold each permission type, read again on each visit and resume. */
export function usePermissionHolders() {
  const { deviceBridge } = useServices();
  const { data: apps, isError: isListingFailed } = useAppList();
  const {
    data: holders,
    isError,
    refetch,
  } = useQuery({
    queryKey: [PACKAGES_QUERY_KEY, 'permissionHolders'],
    queryFn: () =>
      deviceBridge.listPermissionHolders(PERMISSION_TYPES.flatMap(listPermissionNames)),
  });
  // A vendor that filters the listing filters the holders too, which would read as "no app".
  const isReady = apps && holders && !isError && !isListingFailed;
  return {
    /** Undefined while loading and after a failure. */
    getHolders: isReady
      ? (type: PermissionType) => listHoldingApps(type, holders, apps)
      : undefined,
    isError,
    refetch,
  };
}
