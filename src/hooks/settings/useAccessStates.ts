import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../services/ServicesContext';
import { useOpenSystemPage } from '../ui/useOpenSystemPage';
import { useUsageAccess } from '../usage/useUsageAccess';

export interface AccessState {
  name: 'usage' | 'install' | 'packageList';
  /** Undefined while unknown. */
  isGranted: boolean | undefined;
  /** Absent for a permission that Android grants at installation. */
  requestAccess?(): void;
}

/** The state of each permission that the user controls, read again on every resume. */
export function useAccessStates(): AccessState[] {
  const { deviceBridge } = useServices();
  const openSystemPage = useOpenSystemPage();
  const usageAccess = useUsageAccess();
  const { data: canInstall } = useQuery({
    queryKey: ['installAccess'],
    queryFn: () => deviceBridge.canInstallPackages(),
  });
  const { data: listAccess } = useQuery({
    queryKey: ['packageListAccess'],
    queryFn: () => deviceBridge.getPackageListAccess(),
  });

  const requestListAccess = () => openSystemPage(bridge => bridge.requestPackageListAccess());
  return [
    { name: 'usage', ...usageAccess },
    {
      name: 'install',
      isGranted: canInstall,
      requestAccess: () => openSystemPage(bridge => bridge.openInstallPermissionSettings()),
    },
    {
      name: 'packageList',
      isGranted: listAccess && listAccess !== 'denied',
      requestAccess: listAccess === 'notRequired' ? undefined : requestListAccess,
    },
  ];
}
