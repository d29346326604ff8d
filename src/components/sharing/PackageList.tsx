import { useLocale } from '../../i18n/LocaleContext';
import { getVersionLabel } from '../../modules/apps/AppSummary';
import type { ShareItem } from '../../modules/sharing/ShareItem';
import { AppIcon } from '../apps/AppIcon';
import { FileIcon } from '../backups/FileIcon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { CollapsedList } from './CollapsedList';

const ICON_SIZE = 36;

export function PackageList({ items }: { items: ShareItem[] }) {
  const { formatBytes } = useLocale();
  return (
    <CollapsedList>
      {items.map(item => (
        <Row key={item.backup?.id ?? item.packageName} gap="md" accessible>
          {item.backup ? (
            <FileIcon path={item.backup.iconPath} size={ICON_SIZE} />
          ) : (
            <AppIcon packageName={item.packageName} size={ICON_SIZE} />
          )}
          <Column isFlexible>
            <Text variant="value" numberOfLines={1}>
              {item.label}
            </Text>
            <Text variant="detail" numberOfLines={1}>
              {getVersionLabel(item)}
            </Text>
          </Column>
          <Text>{formatBytes(item.sizeBytes)}</Text>
        </Row>
      ))}
    </CollapsedList>
  );
}
