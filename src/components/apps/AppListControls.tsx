import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSetting } from '../../hooks/settings/useSetting';
import { APP_FILTERS, APP_KINDS, type AppFilter } from '../../modules/apps/filterApps';
import { APP_SORT_ORDERS } from '../../modules/apps/sortApps';
import { spacing } from '../../theme';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Chip, ChipGroup, ChipScroller } from '../ui/Chip';
import type { IconName } from '../ui/Icon';
import { RadioRow, SwitchRow } from '../ui/MenuRow';
import { Column } from '../ui/Stack';

const FILTER_ICONS: Record<AppFilter, IconName> = {
  hasUpdate: 'update',
  notFromStore: 'store-off-outline',
  disabled: 'cancel',
  noBackup: 'archive-off-outline',
};

/** The kind, filter and sort chips of Apps, with their sheets. */
export function AppListControls() {
  const { t } = useTranslation();
  const [kind, setKind] = useSetting('appKind');
  const [sortOrder] = useSetting('appSortOrder');
  const { filters, toggleFilter } = useAppFilters();
  const [openSheet, setOpenSheet] = useState<'sort' | 'filter' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const sortLabel = t(`apps.sort.${sortOrder}`);

  return (
    <Column style={styles.controls}>
      <ChipScroller>
        <ChipGroup
          label={t('apps.kindGroup')}
          options={APP_KINDS.map(value => ({ value, label: t(`apps.kind.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
        <Column isFlexible />
        <Chip
          icon="filter-variant"
          accessibleName={t('apps.filter.title')}
          isSelected={filters.length > 0}
          onPress={() => setOpenSheet('filter')}
        />
        <Chip
          icon="sort"
          label={sortLabel}
          accessibleName={t('apps.sort.current', { order: sortLabel })}
          onPress={() => setOpenSheet('sort')}
        />
      </ChipScroller>
      {filters.length > 0 && (
        <ChipScroller>
          {filters.map(filter => (
            <Chip
              key={filter}
              icon="close"
              label={t(`apps.filter.${filter}`)}
              accessibleName={t('apps.filter.remove', { filter: t(`apps.filter.${filter}`) })}
              onPress={() => toggleFilter(filter)}
            />
          ))}
        </ChipScroller>
      )}
      {openSheet === 'sort' && <SortSheet onClose={closeSheet} />}
      {openSheet === 'filter' && <FilterSheet onClose={closeSheet} />}
    </Column>
  );
}

function useAppFilters() {
  const [filters, setFilters] = useSetting('appFilters');
  function toggleFilter(filter: AppFilter) {
    const otherFilters = filters.filter(other => other !== filter);
    setFilters(filters.includes(filter) ? otherFilters : [...filters, filter]);
  }
  return { filters, toggleFilter };
}

function SortSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const [sortOrder, setSortOrder] = useSetting('appSortOrder');
  return (
    <BottomSheet title={t('apps.sort.title')} onClose={onClose}>
      <Column role="radiogroup" aria-label={t('apps.sort.title')}>
        {APP_SORT_ORDERS.map(order => (
          <RadioRow
            key={order}
            title={t(`apps.sort.${order}`)}
            isChecked={order === sortOrder}
            onPress={() => {
              setSortOrder(order);
              onClose();
            }}
          />
        ))}
      </Column>
    </BottomSheet>
  );
}

function FilterSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { filters, toggleFilter } = useAppFilters();
  return (
    <BottomSheet
      title={t('apps.filter.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <Column>
        {APP_FILTERS.map(filter => (
          <SwitchRow
            key={filter}
            icon={FILTER_ICONS[filter]}
            title={t(`apps.filter.${filter}`)}
            isChecked={filters.includes(filter)}
            onPress={() => toggleFilter(filter)}
          />
        ))}
      </Column>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // The chips' touch targets are taller than the chips, and supply part of the spacing.
  controls: { marginTop: spacing.xs, marginBottom: -spacing.xs },
});
