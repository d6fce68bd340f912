import type { ReactNode } from 'react';
import { View } from 'react-native';
import { calculateSum } from '../../domain/arrays';
import { radii } from '../../theme';
import { Row } from '../Stack';
import { useTheme } from '../useTheme';

interface BarSegment {
  size: number;
  color: string;
}

/** A horizontal bar divided in proportion to the segments' sizes. It repeats numbers beside it. */
export function Bar({
  segments,
  height = 6,
}: {
  segments: BarSegment[];
  height?: number;
}): ReactNode {
  const { colors } = useTheme();
  const filledSegments = segments.filter(({ size }) => size > 0);
  const drawnSegments =
    filledSegments.length > 0 ? filledSegments : [{ size: 1, color: colors.border }];
  const totalSize = calculateSum(drawnSegments.map(({ size }) => size));
  return (
    <Row style={{ gap: 3 }}>
      {drawnSegments.map(({ size, color }, index) => (
        <View
          key={index}
          style={{
            flex: size / totalSize,
            height,
            borderRadius: radii.round,
            backgroundColor: color,
          }}
        />
      ))}
    </Row>
  );
}
