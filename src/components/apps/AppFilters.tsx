import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../hooks/settings/useSetting';
import { APP_FILTERS, type AppFilter } from '../../modules/apps/filterApps';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Chip, ChipScroller } from '../ui/Chip';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { SwitchRow } from '../ui/MenuRow';
import { Column } from '../ui/Stack';

const FILTER_ICONS: Record<AppFilter, IconName> = {
  hasUpdate: 'update',
  notFromStore: 'store-off-outline',
  disabled: 'cancel',
  noBackup: 'archive-off-outline',
};

function useAppFilters() {
  const [filters, setFilters] = useSetting('appFilters');
  function toggleFilter(filter: AppFilter) {
    const otherFilters = filters.filter(other => other !== filter);
    setFilters(filters.includes(filter) ? otherFilters : [...filters, filter]);
  }
  return { filters, toggleFilter };
}

export function FilterButton() {
  const { t } = useTranslation();
  const { filters, toggleFilter } = useAppFilters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const title = t('apps.filter.title');
  return (
    <>
      <IconButton icon="filter-variant" label={title} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <BottomSheet
          title={title}
          onClose={closeSheet}
          footer={<Button label={t('common.done')} onPress={closeSheet} />}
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
      )}
    </>
  );
}

/** One chip per active filter; a tap removes it. */
export function ActiveFilterChips() {
  const { t } = useTranslation();
  const { filters, toggleFilter } = useAppFilters();
  return (
    filters.length > 0 && (
      <ChipScroller>
        {filters.map(filter => (
          <Chip
            key={filter}
            isSelected
            icon="close"
            label={t(`apps.filter.${filter}`)}
            accessibleName={t('apps.filter.remove', { filter: t(`apps.filter.${filter}`) })}
            onPress={() => toggleFilter(filter)}
          />
        ))}
      </ChipScroller>
    )
  );
}
