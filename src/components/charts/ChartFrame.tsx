import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Text as SvgText } from 'react-native-svg';
import { fontFamilies } from '../../theme';
import { useElementSize } from '../useLayout';
import { useTheme } from '../useTheme';

interface ChartFrameProps {
  /** The text equivalent of the chart. */
  label: string;
  height: number;
  renderChart: (width: number) => ReactNode;
}

export function ChartFrame({ label, height, renderChart }: ChartFrameProps): ReactNode {
  const [size, handleLayout] = useElementSize();
  return (
    <View accessible role="img" aria-label={label} style={{ height }} onLayout={handleLayout}>
      {size && (
        <Svg width={size.width} height={height}>
          {renderChart(size.width)}
        </Svg>
      )}
    </View>
  );
}

interface ChartLabelProps {
  text: string;
  x: number;
  y: number;
  anchor?: 'middle' | 'end';
  isValue?: boolean;
}

export function ChartLabel({ text, x, y, anchor = 'middle', isValue }: ChartLabelProps): ReactNode {
  const { colors } = useTheme();
  return (
    <SvgText
      x={x}
      y={y}
      textAnchor={anchor}
      fontSize={isValue ? 13 : 12}
      fontFamily={isValue ? fontFamilies.bold : fontFamilies.regular}
      fill={isValue ? colors.text : colors.secondaryText}
    >
      {text}
    </SvgText>
  );
}
