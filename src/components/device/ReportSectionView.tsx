import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ReportSection } from '../../modules/device/deviceReport';
import type { Sensor } from '../../modules/device/parseSensors';
import { layout, spacing } from '../../theme';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ReportRowView } from './ReportRowView';
import { SensorRow } from './SensorRow';

const SKELETON_LABEL_WIDTHS = ['30%', '45%', '25%', '40%'] as const;

interface ReportSectionViewProps {
  section: ReportSection;
  onOpenSensor(sensor: Sensor): void;
}

export const ReportSectionView = memo(function ReportSectionViewBase(
  props: ReportSectionViewProps,
) {
  return (
    <Column gap="md">
      <SectionHeader title={props.section.title} />
      <SectionContent {...props} />
    </Column>
  );
});

function SectionContent({ section, onOpenSensor }: ReportSectionViewProps) {
  const { t } = useTranslation();
  if (section.status === 'pending') {
    return <SectionSkeleton />;
  }
  if (section.status === 'error') {
    const action = { label: t('common.retry'), onPress: section.retry };
    return <Notice tone="critical" message={t('device.failed')} action={action} />;
  }
  if (section.groups.length === 0) {
    return (
      <Card>
        <Text tone="subtle">{t('device.noneReported')}</Text>
      </Card>
    );
  }
  return (
    <>
      {(section.id === 'cameras' || section.id === 'sensors') && (
        <Text variant="detail" style={styles.note}>
          {t(`device.${section.id}.note`)}
        </Text>
      )}
      {section.groups.map(({ title = '', rows }) => (
        <Column key={title} gap="sm">
          {title !== '' && <Text variant="caption">{title}</Text>}
          <RowGroup>
            {rows.map((row, index) =>
              row.sensor ? (
                <SensorRow key={index} row={row} sensor={row.sensor} onOpen={onOpenSensor} />
              ) : (
                <ReportRowView key={index} row={row} />
              ),
            )}
          </RowGroup>
        </Column>
      ))}
    </>
  );
}

function SectionSkeleton() {
  return (
    <Skeleton>
      <RowGroup>
        {SKELETON_LABEL_WIDTHS.map(width => (
          <Row key={width} style={styles.skeletonRow}>
            <SkeletonBlock width={width} />
            <SkeletonBlock width="22%" />
          </Row>
        ))}
      </RowGroup>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: -spacing.sm },
  skeletonRow: { height: layout.minTouchTarget, justifyContent: 'space-between' },
});
