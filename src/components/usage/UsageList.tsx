import type { FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { ScreenList } from '../ui/ScreenScroll';
import { Column } from '../ui/Stack';

interface UsageListProps<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'keyExtractor' | 'renderItem'
> {
  onRefresh(): Promise<unknown>;
  /** The cards above the rows. */
  children: ReactNode;
}

/** The content of a usage screen: its cards, then its rows, in one scrolling list. */
export function UsageList<Item>({ children, ...listProps }: UsageListProps<Item>) {
  const header = (
    <Column gap="md" style={styles.header}>
      {children}
    </Column>
  );
  return <ScreenList {...listProps} ListHeaderComponent={header} />;
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
