import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** The content of a hardware card whose source failed. */
export function ReadFailure({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <>
      <Text>{t('dashboard.failed')}</Text>
      <Button variant="text" label={t('common.retry')} onPress={onRetry} style={styles.retry} />
    </>
  );
}

const styles = StyleSheet.create({
  retry: { alignSelf: 'flex-start', marginLeft: -spacing.md, marginBottom: -spacing.sm },
});
