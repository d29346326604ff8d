import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePickerActions } from '../../hooks/backups/useBackupActions';
import { useBackupSync } from '../../hooks/backups/useBackups';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState, ErrorState } from '../ui/EmptyState';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../ui/Skeleton';

/** The content for an empty index: the directory is being read, is unreadable, or has no backups. */
export function NoBackups() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { importBackups } = usePickerActions();
  const { isPending, isError, refetch } = useBackupSync();

  if (isPending) {
    return (
      <>
        <Skeleton>
          <Card>
            <SkeletonBlock width="30%" />
            <SkeletonBlock width="45%" height={44} />
            <SkeletonBlock height={8} />
            <SkeletonBlock width="40%" />
          </Card>
        </Skeleton>
        <SkeletonRows rowCount={4} />
      </>
    );
  }
  if (isError) {
    return (
      <ErrorState
        title={t('backups.failed.title')}
        message={t('backups.failed.message')}
        onRetry={refetch}
      />
    );
  }
  return (
    <EmptyState
      icon="archive-outline"
      title={t('backups.empty.title')}
      message={t('backups.empty.message')}
    >
      <Button
        label={t('backups.empty.goToApps')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Apps' })}
      />
      <Button variant="text" label={t('backups.import.action')} onPress={importBackups} />
    </EmptyState>
  );
}
