import { useTranslation } from 'react-i18next';
import { useAppsByName } from '../../hooks/apps/useAppList';
import { useLocale } from '../../i18n/LocaleContext';
import { isPlaceholderTime, summarizeApp } from '../../modules/apps/AppSummary';
import { getAndroidVersion } from '../../modules/apps/getAndroidVersion';
import { STORE_PACKAGE_NAME } from '../../modules/apps/installers';
import type { InstalledApp } from '../../services/bridge/packages';
import { RowGroup } from '../ui/RowGroup';
import { ValueRow } from '../ui/ValueRow';

export function AppFacts({ app }: { app: InstalledApp }) {
  const { t } = useTranslation();
  const { formatByteTotal, formatDate, formatNumber } = useLocale();
  const appsByName = useAppsByName();
  const { versionName, splitCount } = summarizeApp(app);

  function describeTime(time: number, systemImageText: string): string | null {
    if (isPlaceholderTime(time)) {
      return app.isSystem ? systemImageText : null;
    }
    return formatDate(time);
  }

  function describeInstaller(): string {
    const installer = app.installerPackageName;
    if (installer === null) {
      return t(app.isSystem ? 'apps.detail.withPhone' : 'apps.detail.unknownInstaller');
    }
    return installer === STORE_PACKAGE_NAME
      ? t('apps.detail.storeInstaller')
      : (appsByName?.get(installer)?.label ?? installer);
  }

  function describeSdk(level: number): string {
    const version = getAndroidVersion(level);
    return version ? t('apps.detail.sdkLevel', { level, version }) : String(level);
  }

  const facts = [
    ['versionName', versionName],
    ['versionCode', String(app.versionCode)],
    ['installed', describeTime(app.installedAt, t('apps.detail.withPhone'))],
    ['updated', describeTime(app.updatedAt, t('apps.detail.withSystem'))],
    ['installer', describeInstaller()],
    ['size', app.isArchived ? null : formatByteTotal(app.sizeBytes)],
    ['splits', splitCount > 0 ? formatNumber(splitCount) : t('apps.detail.noSplits')],
    ['targetSdk', describeSdk(app.targetSdk)],
    ['minSdk', describeSdk(app.minSdk)],
  ] as const;
  return (
    <RowGroup>
      {facts.map(([name, value]) => (
        <ValueRow key={name} label={t(`apps.detail.${name}`)} value={value} />
      ))}
    </RowGroup>
  );
}
