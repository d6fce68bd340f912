import type { ReactNode } from 'react';
import { View, type FlexAlignType, type ViewProps } from 'react-native';
import { spacing } from '../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: FlexAlignType;
  /** Takes an equal share of the parent's free space. */
  fill?: boolean;
}

export function Column({ gap, align, fill, style, ...props }: StackProps): ReactNode {
  const layout = { gap: gap && spacing[gap], alignItems: align, flex: fill ? 1 : undefined };
  return <View style={[layout, style]} {...props} />;
}

export function Row({ align = 'center', style, ...props }: StackProps): ReactNode {
  return <Column align={align} style={[{ flexDirection: 'row' }, style]} {...props} />;
}

interface GridProps extends ViewProps {
  columnCount: number;
  gap?: keyof typeof spacing;
  children: ReactNode[];
}

/** Lays out `children` in rows of `columnCount` cells of equal width. */
export function Grid({ columnCount, gap = 'sm', children, ...props }: GridProps): ReactNode {
  const rowCount = Math.ceil(children.length / columnCount);
  return (
    <Column gap={gap} {...props}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Row key={rowIndex} gap={gap} align="stretch">
          {Array.from({ length: columnCount }, (__, columnIndex) => (
            <Column key={columnIndex} fill>
              {children[rowIndex * columnCount + columnIndex]}
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}

/** Returns the column count that spreads `itemCount` items evenly over the fewest rows. */
export function balanceColumns(itemCount: number, maxColumnCount: number): number {
  return Math.ceil(itemCount / Math.ceil(itemCount / maxColumnCount));
}
