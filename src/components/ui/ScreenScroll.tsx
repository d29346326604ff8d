import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { Children, type ReactNode, type Ref, useState } from 'react';
import { RefreshControl, ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useBottomPadding } from '../../hooks/ui/useBottomClearance';
import { useLayout } from '../../hooks/ui/useLayout';
import { spacing, useColors } from '../../theme';

interface RefreshProps {
  /** Enables pull to refresh; the indicator shows until the promise settles. */
  onRefresh?(): Promise<unknown>;
}

/** Padding that clears the gutters, the bars and the keyboard, and the refresh control. */
function useScrollProps(onRefresh: RefreshProps['onRefresh']) {
  const colors = useColors();
  const { sidePadding } = useLayout();
  const bottomPadding = useBottomPadding();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh() {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return {
    keyboardShouldPersistTaps: 'handled' as const,
    contentContainerStyle: {
      paddingHorizontal: sidePadding,
      paddingBottom: bottomPadding,
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={startRefresh}
        colors={[colors.brand]}
        progressBackgroundColor={colors.card}
      />
    ),
  };
}

type ScreenScrollViewProps = ScrollViewProps & RefreshProps & { ref?: Ref<ScrollView> };

export function ScreenScrollView({ onRefresh, ...props }: ScreenScrollViewProps) {
  const scrollProps = useScrollProps(onRefresh);
  const contentStyle = [scrollProps.contentContainerStyle, styles.content];
  return <ScrollView {...scrollProps} {...props} contentContainerStyle={contentStyle} />;
}

type ScreenListProps<Item> = Omit<FlashListProps<Item>, 'onRefresh'> &
  RefreshProps & { ref?: Ref<FlashListRef<Item>> };

export function ScreenList<Item>({ onRefresh, ...props }: ScreenListProps<Item>) {
  return (
    <FlashList
      {...useScrollProps(onRefresh)}
      ItemSeparatorComponent={RowSeparator}
      // Following a row would scroll away from the top whenever the sort order or filter changes.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}

/** Spaces the cards above the rows of a `ScreenList`; takes no space without children. */
export function ListHeader({ children }: { children: ReactNode }) {
  return Children.toArray(children).length > 0 && <View style={styles.listHeader}>{children}</View>;
}

function RowSeparator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
  listHeader: { gap: spacing.md, paddingBottom: spacing.md },
  separator: { height: spacing.sm },
});
