import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InlineAction } from './InlineAction';
import { Text } from './Text';

/** The content of a card or tile whose source failed. */
export function CardError({ message, onRetry }: { message: string; onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <View>
      <Text>{message}</Text>
      <InlineAction label={t('common.retry')} onPress={onRetry} />
    </View>
  );
}
