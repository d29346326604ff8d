import { useTranslation } from 'react-i18next';
import { derivePermissionName, getPlatformName } from '../../modules/permissions/permissionNames';

/** Returns a function that gives the readable name of a permission. */
export function useGetPermissionName() {
  const { t } = useTranslation();
  return (name: string, label: string | null = null): string => {
    const derivedName = derivePermissionName(name, label);
    const platformName = getPlatformName(name);
    return platformName
      ? t(`permissions.names.${platformName}`, { defaultValue: derivedName })
      : derivedName;
  };
}
