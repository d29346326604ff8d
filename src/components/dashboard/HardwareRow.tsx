import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { DeviceSection } from '../../modules/device/deviceSections';
import { Card } from '../ui/Card';
import { CardError } from '../ui/CardError';
import { Icon, type IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface HardwareRowProps<Data> {
  section: DeviceSection;
  icon: IconName;
  title: string;
  query: UseQueryResult<Data>;
  /** The text below the title; null shows "Not available". */
  describeData(data: Data): string | null;
}

/** A full-width card that shows the state of `query` and opens Device Info at `section`. */
export function HardwareRow<Data>(props: HardwareRowProps<Data>) {
  const { section, icon, title, query, describeData } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSection = () => navigation.navigate('DeviceInfo', { section });

  function renderDetail() {
    if (query.isPending) {
      return (
        <Skeleton>
          <SkeletonBlock width="70%" height={16} />
        </Skeleton>
      );
    }
    if (query.isError) {
      return <CardError message={t('dashboard.failed')} onRetry={query.refetch} />;
    }
    return <Text variant="detail">{describeData(query.data) ?? t('common.notAvailable')}</Text>;
  }

  return (
    <Card testID={`card-${section}`} onPress={query.isError ? undefined : openSection}>
      <Row gap="md">
        <IconTile icon={icon} size={36} />
        <Column isFlexible>
          <Text variant="value">{title}</Text>
          {renderDetail()}
        </Column>
        {!query.isError && <Icon name="chevron-right" />}
      </Row>
    </Card>
  );
}
