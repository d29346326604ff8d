import { Children, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { Column } from '../ui/Stack';

const COLLAPSED_ROW_COUNT = 4;

/** Shows the first rows of a long list in a sheet, so that what follows the list stays in view. */
export function CollapsedList({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = Children.toArray(children);
  const isCollapsed = !isExpanded && rows.length > COLLAPSED_ROW_COUNT + 1;
  return (
    <Column gap="md">
      {isCollapsed ? rows.slice(0, COLLAPSED_ROW_COUNT) : rows}
      {isCollapsed && (
        <Button
          variant="text"
          label={t('sharing.showAll', { total: rows.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Column>
  );
}
