import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { Column, Row } from '../../components/Stack';
import { spacing } from '../../theme';

interface GridRowProps extends Pick<ViewProps, 'style'> {
  label?: ReactNode;
  cells: ReactNode[];
}

/** Gives the header, the rows and the footer of a grid the same column widths. */
export function GridRow({ label, cells, style }: GridRowProps): ReactNode {
  return (
    <Row align="stretch" style={style}>
      <Column style={styles.label}>{label}</Column>
      {cells.map((cell, columnIndex) => (
        <Column key={columnIndex} fill style={styles.cell}>
          {cell}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  label: {
    width: '36%',
    justifyContent: 'center',
    paddingLeft: spacing.sm,
    paddingRight: 2,
  },
  cell: { justifyContent: 'center' },
});
