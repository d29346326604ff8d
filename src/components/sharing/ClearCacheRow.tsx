import { useTranslation } from 'react-i18next';
import { useCacheSize, useClearCache } from '../../hooks/sharing/useTransferCache';
import { useLocale } from '../../i18n/LocaleContext';
import { MenuRow } from '../ui/MenuRow';
import { Text } from '../ui/Text';

export function ClearCacheRow() {
  const { t } = useTranslation();
  const { formatBytes } = useLocale();
  const { data: cacheSize } = useCacheSize();
  const clearCache = useClearCache();
  return (
    <MenuRow
      icon="broom"
      title={t('sharing.cache.title')}
      description={t('sharing.cache.description')}
      accessory={cacheSize && <Text tone="subtle">{formatBytes(cacheSize.totalBytes)}</Text>}
      onPress={clearCache}
    />
  );
}
