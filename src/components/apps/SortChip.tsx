import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../hooks/settings/useSetting';
import { APP_SORT_ORDERS, type AppSortOrder } from '../../modules/apps/sortApps';
import { BottomSheet } from '../ui/BottomSheet';
import { Chip } from '../ui/Chip';
import { RadioRow } from '../ui/MenuRow';
import { Column } from '../ui/Stack';

export function SortChip() {
  const { t } = useTranslation();
  const [sortOrder, setSortOrder] = useSetting('appSortOrder');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t(`apps.sort.${sortOrder}`);

  function chooseOrder(order: AppSortOrder) {
    setSortOrder(order);
    setIsSheetOpen(false);
  }

  return (
    <>
      <Chip
        icon="sort"
        label={label}
        accessibleName={t('apps.sort.current', { order: label })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet title={t('apps.sort.title')} onClose={() => setIsSheetOpen(false)}>
          <Column role="radiogroup" aria-label={t('apps.sort.title')}>
            {APP_SORT_ORDERS.map(order => (
              <RadioRow
                key={order}
                title={t(`apps.sort.${order}`)}
                isChecked={order === sortOrder}
                onPress={() => chooseOrder(order)}
              />
            ))}
          </Column>
        </BottomSheet>
      )}
    </>
  );
}
