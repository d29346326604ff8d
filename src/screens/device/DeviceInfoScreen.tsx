import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ReportSectionView } from '../../components/device/ReportSectionView';
import { SectionChips } from '../../components/device/SectionChips';
import { SensorSheet } from '../../components/device/SensorSheet';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/ScreenHeader';
import { ScreenScrollView } from '../../components/ui/ScreenScroll';
import { SearchField } from '../../components/ui/SearchField';
import { useDeviceReport } from '../../hooks/device/useDeviceReport';
import { useSectionScroll } from '../../hooks/device/useSectionScroll';
import { useShareReport } from '../../hooks/device/useShareReport';
import { useBottomPadding } from '../../hooks/ui/useBottomClearance';
import { useLayout } from '../../hooks/ui/useLayout';
import { useRefetchActiveQueries } from '../../hooks/ui/useRefetchActiveQueries';
import { searchReport } from '../../modules/device/deviceReport';
import { DEVICE_SECTIONS, type DeviceSection } from '../../modules/device/deviceSections';
import type { Sensor } from '../../modules/device/parseSensors';
import { spacing } from '../../theme';

export function DeviceInfoScreen({ route }: StaticScreenProps<{ section: DeviceSection }>) {
  const { t } = useTranslation();
  const { isStacked } = useLayout();
  const bottomPadding = useBottomPadding();
  const report = useDeviceReport();
  const shareReport = useShareReport();
  const refetchActiveQueries = useRefetchActiveQueries();
  const [query, setQuery] = useState('');
  const [openSensor, setOpenSensor] = useState<Sensor | null>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const sections = searchReport(report, query);
  const { activeSection, jumpToSection, setSectionHeight, scrollProps } = useSectionScroll(
    sections,
    route.params.section,
  );

  function changeQuery(nextQuery: string) {
    setQuery(nextQuery);
    jumpToSection(DEVICE_SECTIONS[0]);
  }

  const header = (
    <>
      <StackHeader
        title={t('device.title')}
        subtitle={isStacked ? undefined : t('device.subtitle')}
        trailing={
          <IconButton
            icon="share-variant"
            label={t('device.report.share')}
            onPress={() => shareReport(report)}
          />
        }
      />
      <View>
        <SearchField label={t('device.search.label')} value={query} onChange={changeQuery} />
        {query === '' && <SectionChips activeSection={activeSection} onSelect={jumpToSection} />}
      </View>
    </>
  );

  // The last section fills the viewport, so that every section can scroll to the top.
  const lastSectionStyle = query === '' && { minHeight: viewportHeight - bottomPadding };
  return (
    <Screen header={header}>
      <ScreenScrollView
        {...scrollProps}
        testID="device-report"
        onRefresh={refetchActiveQueries}
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
      >
        <View>
          {sections.map(section => (
            <View
              key={section.id}
              testID={`section-${section.id}`}
              onLayout={event => setSectionHeight(section.id, event.nativeEvent.layout.height)}
              style={[styles.section, section === sections.at(-1) && lastSectionStyle]}
            >
              <ReportSectionView section={section} onOpenSensor={setOpenSensor} />
            </View>
          ))}
          {sections.length === 0 && (
            <EmptyState
              icon="magnify-close"
              title={t('device.search.emptyTitle')}
              message={t('device.search.emptyMessage', { query })}
            >
              <Button
                variant="secondary"
                label={t('common.clearSearch')}
                onPress={() => changeQuery('')}
              />
            </EmptyState>
          )}
        </View>
      </ScreenScrollView>
      {openSensor && <SensorSheet sensor={openSensor} onClose={() => setOpenSensor(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { paddingBottom: spacing.lg } });
