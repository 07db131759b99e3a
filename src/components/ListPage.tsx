import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { GUTTER, PageFooter, useBottomClearance } from './Page';

interface ListPageProps<Item> {
  header?: ReactNode;
  items: Item[];
  renderRow(item: Item): ReactElement;
  onEndReached(): void;
  footer?: ReactNode;
}

/** A page that ends in a grouped list of any length. Only the rows in view are drawn. */
export function ListPage<Item extends { id: string }>(props: ListPageProps<Item>) {
  const { header, items, renderRow, onEndReached, footer } = props;
  const paddingBottom = 2 * GUTTER + useBottomClearance();
  return (
    <View className="flex-1 bg-background">
      <FlatList
        data={items}
        onEndReached={() => onEndReached()}
        contentContainerStyle={{ padding: GUTTER, paddingBottom }}
        ListHeaderComponent={<View className="gap-4 pb-2">{header}</View>}
        renderItem={({ item, index }) => (
          <View
            className={clsx(
              'overflow-hidden bg-surface',
              index === 0 ? 'rounded-t-3xl' : 'border-t border-border',
              index === items.length - 1 && 'rounded-b-3xl',
            )}
          >
            {renderRow(item)}
          </View>
        )}
      />
      {footer && <PageFooter>{footer}</PageFooter>}
    </View>
  );
}
