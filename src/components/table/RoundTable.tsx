import { useEffect, useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';
import { useTranslator } from '../../translations/translator';
import { useCardStyles } from '../Card';
import { IconDisc } from '../Icon';
import { Column } from '../Stack';
import { Text } from '../Text';
import { useElementSize, useWindowLayout } from '../useLayout';
import { TableHeader, type Standing } from './TableHeader';
import { ROW_LABEL_WIDTH, TableRow, type TableRowModel, type TableRowProps } from './TableRow';

const MIN_REGULAR_COLUMN_WIDTH = 54;

interface RoundTableProps<Item> extends Pick<TableRowProps, 'onEditCell'> {
  standings: Standing[];
  /** Oldest first. */
  items: Item[];
  /** Called only for the rows near the viewport. */
  createRow: (item: Item) => TableRowModel;
}

/** Fixed names and totals above scrolling rows, with the newest row in view. */
export function RoundTable<Item extends { id: string }>({
  standings,
  items,
  createRow,
  onEditCell,
}: RoundTableProps<Item>): ReactNode {
  const { t } = useTranslator();
  const cardStyles = useCardStyles();
  const { isTablet, isLandscape } = useWindowLayout();
  const windowWidth = useWindowDimensions().width;
  const [size, handleLayout] = useElementSize();
  const tableWidth = size?.width ?? windowWidth - 2 * spacing.md;
  const isDense = (tableWidth - ROW_LABEL_WIDTH) / standings.length < MIN_REGULAR_COLUMN_WIDTH;
  const regularSize = isTablet ? 'large' : 'regular';

  const list = useRef<FlatList<Item>>(null);
  const scrollOffset = useRef(0);
  const newestId = items.at(-1)?.id;
  useEffect(() => {
    if (scrollOffset.current > 0) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestId]);

  return (
    <Column fill onLayout={handleLayout}>
      <View
        style={[cardStyles.frame, styles.table, isDense && !isLandscape && styles.fullWidthTable]}
      >
        <TableHeader standings={standings} isDense={isDense} />
        {items.length === 0 ? (
          <Column fill gap="sm" align="center" style={styles.empty}>
            <IconDisc name="pencil-outline" size={56} />
            <Text color="secondaryText" align="center">
              {t('table.emptyHint')}
            </Text>
          </Column>
        ) : (
          // An inverted list starts at the newest row without measuring the rows before it.
          <FlatList
            ref={list}
            inverted
            onScroll={({ nativeEvent }) => (scrollOffset.current = nativeEvent.contentOffset.y)}
            data={[...items].reverse()}
            keyExtractor={({ id }) => id}
            initialNumToRender={12}
            windowSize={5}
            removeClippedSubviews={false}
            contentContainerStyle={styles.rows}
            renderItem={({ item, index }) => (
              <TableRow
                row={createRow(item)}
                rowIndex={items.length - 1 - index}
                size={isDense ? 'dense' : regularSize}
                onEditCell={onEditCell}
              />
            )}
          />
        )}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1 },
  // Eight 44-point cells need the whole width of a 360-point screen.
  fullWidthTable: {
    marginHorizontal: -spacing.md,
    borderRadius: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
  },
  empty: { justifyContent: 'center' },
  rows: { flexGrow: 1, justifyContent: 'flex-end' },
});
