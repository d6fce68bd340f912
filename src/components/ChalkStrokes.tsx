import type { ReactNode } from 'react';
import { G, Path, Text as SvgText } from 'react-native-svg';
import { fontFamilies } from '../theme';
import type { StrokeLayout } from './strokeLayout';
import { useTheme } from './useTheme';

interface ChalkStrokesProps {
  layout: StrokeLayout;
  left: number;
  top: number;
}

/** Draws tally strokes inside an `Svg`. */
export function ChalkStrokes({
  layout: { path, strokeHeight, bundleLabel },
  left,
  top,
}: ChalkStrokesProps): ReactNode {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${left} ${top})`}>
      {bundleLabel !== null && (
        <SvgText
          y={strokeHeight * 0.78}
          fontSize={strokeHeight * 0.75}
          fontFamily={fontFamilies.semibold}
          fill={colors.chalk}
        >
          {bundleLabel}
        </SvgText>
      )}
      <Path
        d={path}
        stroke={colors.chalk}
        strokeWidth={1 + strokeHeight / 24}
        strokeLinecap="round"
        fill="none"
      />
    </G>
  );
}
