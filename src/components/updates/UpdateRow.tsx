import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenStorePage } from '../../hooks/apps/useOpenStorePage';
import { useUpdateDescription } from '../../hooks/updates/useUpdateDescription';
import type { AppSummary } from '../../modules/apps/AppSummary';
import { spacing } from '../../theme';
import { AppIcon } from '../apps/AppIcon';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { UpdateStatusText } from './UpdateStatusText';

interface UpdateRowProps {
  app: AppSummary;
  onOpenMenu(packageName: string): void;
}

/** Subscribes to its own result, so that one result renders one row. */
export const UpdateRow = memo(UpdateRowContent);

function UpdateRowContent({ app, onOpenMenu }: UpdateRowProps) {
  const { t } = useTranslation();
  const description = useUpdateDescription(app);
  const openStorePage = useOpenStorePage(app);
  const menuButton = (
    <IconButton
      isPlain
      icon="dots-vertical"
      label={t('updates.menu.open', { label: app.label })}
      onPress={() => onOpenMenu(app.packageName)}
    />
  );
  return (
    <View style={styles.row}>
      <ListRow
        testID={`update-row-${description.group}`}
        leading={<AppIcon packageName={app.packageName} />}
        title={app.label}
        action={menuButton}
        onPress={openStorePage}
      >
        <UpdateStatusText app={app} description={description} />
      </ListRow>
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: spacing.sm } });
