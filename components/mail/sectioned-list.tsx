import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Divider, PANEL_PADDING } from '@/components/ui/panel';
import { SectionLabel } from '@/components/ui/section-label';
import { radii, sizes, spacing, type Tone } from '@/constants/theme';
import { makeStyles } from '@/lib/theme/make-styles';

export interface Section<Item> {
  title: string;
  tone?: Tone;
  items: readonly Item[];
}

type Cell<Item> =
  | { type: 'title'; key: string; section: Section<Item> }
  | { type: 'item'; key: string; item: Item; isFirst: boolean; isLast: boolean };

type SectionedListProps<Item> = Pick<
  FlashListProps<unknown>,
  'ListFooterComponent' | 'onEndReached' | 'refreshControl' | 'testID'
> & {
  sections: readonly Section<Item>[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Shown instead of the list when no section has an item. It can fill the height. */
  emptyState?: ReactElement;
  /** Space under the last row, to clear a floating button. */
  bottomPadding?: number;
};

function flattenSections<Item>(
  sections: readonly Section<Item>[],
  getKey: (item: Item) => string,
): Cell<Item>[] {
  return sections
    .filter(({ items }) => items.length > 0)
    .flatMap((section): Cell<Item>[] => [
      { type: 'title', key: `title/${section.title}`, section },
      ...section.items.map((item, index) => ({
        type: 'item' as const,
        key: getKey(item),
        item,
        isFirst: index === 0,
        isLast: index === section.items.length - 1,
      })),
    ]);
}

/** A virtualised list whose sections look like a SectionLabel above a Group. */
export function SectionedList<Item>({
  sections,
  getKey,
  renderItem,
  emptyState,
  bottomPadding = spacing.xxxl,
  ...props
}: SectionedListProps<Item>) {
  const styles = useStyles();
  const cells = useMemo(() => flattenSections(sections, getKey), [sections, getKey]);
  const listRef = useRef<FlashListRef<Cell<Item>>>(null);
  useScrollToTop(listRef);

  function renderCell({ item: cell }: { item: Cell<Item> }) {
    if (cell.type === 'title') {
      return <SectionLabel tone={cell.section.tone}>{cell.section.title}</SectionLabel>;
    }
    return (
      <View style={[styles.cell, cell.isFirst && styles.first, cell.isLast && styles.last]}>
        {!cell.isFirst && <Divider style={styles.divider} />}
        {renderItem(cell.item)}
      </View>
    );
  }

  if (cells.length === 0 && emptyState) {
    return (
      <ScrollView refreshControl={props.refreshControl} contentContainerStyle={styles.empty}>
        {emptyState}
      </ScrollView>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={cells}
      keyExtractor={(cell) => cell.key}
      getItemType={(cell) => cell.type}
      renderItem={renderCell}
      onEndReachedThreshold={2}
      // At the top, a new first row must show rather than be inserted above the viewport.
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: spacing.xxxl }}
      contentContainerStyle={{
        paddingHorizontal: sizes.screenMargin,
        paddingBottom: bottomPadding,
      }}
      {...props}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  empty: { flexGrow: 1, paddingHorizontal: sizes.screenMargin },
  cell: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.panel, borderTopRightRadius: radii.panel },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.panel,
    borderBottomRightRadius: radii.panel,
  },
  divider: { marginHorizontal: PANEL_PADDING },
}));
