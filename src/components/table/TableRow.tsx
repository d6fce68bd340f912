import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Entry } from '../../domain/entities';
import { spacing } from '../../theme';
import { useTranslator } from '../../translations/translator';
import { FittedNumber } from '../FittedNumber';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { createStylesHook } from '../useTheme';

export const ROW_LABEL_WIDTH = 44;

export interface TableCellModel {
  text: string;
  /** A dense row breaks it into two lines at its first space. */
  detail?: string;
  isHighlighted?: boolean;
  label: string;
  /** Passed back to `onEditCell`. */
  entry: Entry | undefined;
}

export interface TableRowModel {
  label: string;
  isTinted: boolean;
  warning: string | null;
  /** Null is a blank cell that cannot be pressed. */
  cells: (TableCellModel | null)[];
}

export interface TableRowProps {
  row: TableRowModel;
  rowIndex: number;
  /** In a 'dense' row the label moves above the cells. */
  size: 'dense' | 'regular' | 'large';
  onEditCell: (entry: Entry | undefined, columnIndex: number) => void;
}

const VALUE_VARIANTS = { dense: 'label', regular: 'heading', large: 'title' } as const;

interface TableCellProps extends Pick<TableRowProps, 'size'> {
  cell: TableCellModel;
  testID: string;
  onEdit: () => void;
}

function TableCell({ cell, size, testID, onEdit }: TableCellProps): ReactNode {
  const { t } = useTranslator();
  const styles = useStyles();
  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .onStart(onEdit)
    .withTestId(`long-press-${testID}`);
  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      <Touchable
        label={cell.label}
        accessibilityHint={t('table.editHint')}
        testID={testID}
        collapsable={false}
        onPress={onEdit}
        style={[styles.cell, size === 'large' && styles.largeCell]}
      >
        {size === 'dense' && cell.text.length > 3 ? (
          <FittedNumber text={cell.text} maxFontSize={13} />
        ) : (
          <Text
            variant={VALUE_VARIANTS[size]}
            isNumeric
            weight="semibold"
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            color={cell.isHighlighted ? 'success' : 'text'}
          >
            {cell.text}
          </Text>
        )}
        {cell.detail !== undefined && (
          <Text variant="caption" color="secondaryText" align="center">
            {size === 'dense' ? cell.detail.replace(' ', '\n') : cell.detail}
          </Text>
        )}
      </Touchable>
    </GestureDetector>
  );
}

function TableRowContent({ row, rowIndex, size, onEditCell }: TableRowProps): ReactNode {
  const styles = useStyles();
  const isDense = size === 'dense';
  const label = (
    <Text
      variant="caption"
      weight="semibold"
      color="secondaryText"
      align={isDense ? 'left' : 'center'}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={isDense ? styles.denseLabel : styles.label}
    >
      {row.label}
    </Text>
  );
  return (
    <View
      style={[
        styles.row,
        row.isTinted && styles.tintedRow,
        row.warning !== null && styles.flaggedRow,
      ]}
    >
      {isDense && label}
      <Row>
        {!isDense && label}
        {row.cells.map((cell, columnIndex) => (
          <Column key={columnIndex} fill>
            {cell && (
              <TableCell
                cell={cell}
                size={size}
                testID={`cell-${rowIndex}-${columnIndex}`}
                onEdit={() => onEditCell(cell.entry, columnIndex)}
              />
            )}
          </Column>
        ))}
      </Row>
      {row.warning !== null && (
        <Row gap="xs" style={styles.warning}>
          <Icon name="alert" size={14} color="danger" />
          <Text variant="caption" weight="bold" color="danger">
            {row.warning}
          </Text>
        </Row>
      )}
    </View>
  );
}

/** Row models are rebuilt for every board state, so they are compared by content. */
export const TableRow = memo(
  TableRowContent,
  (previous, next) =>
    previous.onEditCell === next.onEditCell && JSON.stringify(previous) === JSON.stringify(next),
);

const useStyles = createStylesHook((colors) => ({
  row: { borderBottomWidth: 1, borderBottomColor: colors.border },
  tintedRow: { backgroundColor: colors.warningTint },
  flaggedRow: { backgroundColor: colors.dangerTint },
  label: { width: ROW_LABEL_WIDTH },
  denseLabel: { paddingHorizontal: spacing.xs, paddingTop: 2, marginBottom: -spacing.sm },
  cell: { minWidth: 0, paddingVertical: spacing.xs + 2, paddingHorizontal: 1 },
  largeCell: { minHeight: 60 },
  warning: { justifyContent: 'center', paddingBottom: spacing.xs },
}));
