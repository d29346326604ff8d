import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppsByName } from '../../hooks/apps/useAppList';
import { useLayout } from '../../hooks/ui/useLayout';
import { useLocale } from '../../i18n/LocaleContext';
import type { TrafficRow } from '../../modules/usage/dataUsage';
import type { Tone } from '../../theme';
import { AppIcon } from '../apps/AppIcon';
import { IconTile } from '../ui/IconTile';
import { RankedRow } from './RankedRow';

const OWNER_ICONS = {
  app: 'apps',
  system: 'android',
  hotspot: 'access-point',
  removed: 'delete-outline',
  otherProfiles: 'account-multiple-outline',
  remainder: 'dots-horizontal',
} as const;

interface DataUsageRowProps {
  row: TrafficRow;
  /** The bytes that fill the meter. */
  maxBytes: number;
  tone: Tone;
}

export function DataUsageRow({ row, maxBytes, tone }: DataUsageRowProps) {
  const { owner, packageNames, totalBytes, byteCounts } = row;
  const { t } = useTranslation();
  const { formatBytes } = useLocale();
  const { isStacked } = useLayout();
  const navigation = useNavigation();
  const appsByName = useAppsByName();

  const labels = packageNames.map(name => appsByName?.get(name)?.label ?? name).join(', ');
  const isShared = packageNames.length > 1;
  const packageName = isShared ? undefined : packageNames[0];
  const details: string[] = [];
  if (byteCounts) {
    const received = t('usage.data.received', { size: formatBytes(byteCounts.rxBytes) });
    const sent = t('usage.data.sent', { size: formatBytes(byteCounts.txBytes) });
    details.push(...(isStacked ? [received, sent] : [`${received} · ${sent}`]));
  } else {
    details.push(t('usage.data.remainderDetail'));
  }
  if (isShared) {
    details.push(t('usage.data.countedTogether'));
  }

  return (
    <RankedRow
      testID="data-usage-row"
      leading={
        packageName ? (
          <AppIcon packageName={packageName} />
        ) : (
          <IconTile icon={OWNER_ICONS[owner]} tone="subtle" />
        )
      }
      title={owner === 'app' ? labels : t(`usage.data.owner.${owner}`)}
      value={formatBytes(totalBytes)}
      fraction={totalBytes / maxBytes}
      tone={tone}
      details={details}
      onPress={packageName ? () => navigation.navigate('AppDetail', { packageName }) : undefined}
    />
  );
}
