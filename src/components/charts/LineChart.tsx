import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Line, Path, Polyline } from 'react-native-svg';
import { getItemAt } from '../../domain/arrays';
import { spacing } from '../../theme';
import { formatPoints } from '../../translations/translator';
import { getLongestLength } from '../FittedNumber';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { useWindowLayout } from '../useLayout';
import { getParticipantColors, useParticipantColors, useTheme } from '../useTheme';
import { ChartFrame, ChartLabel } from './ChartFrame';
import { calculateTicks } from './ticks';

const PADDING = { top: 10, right: 14, bottom: 24 };

/** Circle, square, diamond and triangle. Filled and hollow, they identify 8 lines without colour. */
const MARKER_PATHS = [
  'M-4 0a4 4 0 1 0 8 0a4 4 0 1 0-8 0',
  'M-3.5-3.5h7v7h-7z',
  'M0-5l5 5-5 5-5-5z',
  'M0-4.5l4.5 8h-9z',
];

function Marker({ seriesIndex, x, y }: { seriesIndex: number; x: number; y: number }): ReactNode {
  const { colors } = useTheme();
  const color = useParticipantColors(seriesIndex).text;
  return (
    <Path
      d={getItemAt(MARKER_PATHS, seriesIndex % MARKER_PATHS.length)}
      transform={`translate(${x} ${y})`}
      stroke={color}
      strokeWidth={2}
      strokeLinejoin="round"
      fill={seriesIndex < MARKER_PATHS.length ? color : colors.surface}
    />
  );
}

interface LineChartProps {
  label: string;
  /** All series have the same length; `values[0]` is the start. */
  series: { name: string; values: number[] }[];
}

export function LineChart({ label, series }: LineChartProps): ReactNode {
  const theme = useTheme();
  const height = useWindowLayout().isTablet ? 260 : 180;
  const lastStep = getItemAt(series, 0).values.length - 1;
  const allValues = series.flatMap(({ values }) => values);
  const valueTicks = calculateTicks(Math.min(...allValues), Math.max(...allValues), 4);
  const stepTicks = calculateTicks(0, lastStep, 8).filter((step) => step > 0 && step <= lastStep);

  function renderLines(width: number): ReactNode {
    const left = getLongestLength(valueTicks.map(formatPoints)) * 8 + spacing.sm;
    const right = width - PADDING.right;
    const bottom = height - PADDING.bottom;
    const lowestTick = Math.min(...valueTicks);
    const valueSpan = Math.max(...valueTicks) - lowestTick;
    const getX = (step: number): number => left + (step / Math.max(1, lastStep)) * (right - left);
    const getY = (value: number): number =>
      bottom - ((value - lowestTick) / valueSpan) * (bottom - PADDING.top);
    return (
      <>
        {valueTicks.map((value) => (
          <G key={value}>
            <Line
              x1={left}
              x2={right}
              y1={getY(value)}
              y2={getY(value)}
              stroke={theme.colors.border}
            />
            <ChartLabel text={formatPoints(value)} x={left - 6} y={getY(value) + 4} anchor="end" />
          </G>
        ))}
        {stepTicks.map((step) => (
          <ChartLabel key={step} text={String(step)} x={getX(step)} y={height - 4} />
        ))}
        {series.map(({ values }, seriesIndex) => (
          <G key={seriesIndex}>
            <Polyline
              points={values.map((value, step) => `${getX(step)},${getY(value)}`).join(' ')}
              fill="none"
              stroke={getParticipantColors(theme, seriesIndex).text}
              strokeWidth={2.5}
              strokeLinejoin="round"
              strokeLinecap="round"
            />
            <Marker
              seriesIndex={seriesIndex}
              x={getX(lastStep)}
              y={getY(getItemAt(values, lastStep))}
            />
          </G>
        ))}
      </>
    );
  }

  return (
    <Column gap="sm">
      <ChartFrame label={label} height={height} renderChart={renderLines} />
      <Row style={styles.legend} aria-hidden>
        {series.map(({ name, values }, seriesIndex) => (
          <Row key={seriesIndex} gap="xs">
            <Svg width={14} height={14}>
              <Marker seriesIndex={seriesIndex} x={7} y={7} />
            </Svg>
            <Text variant="small" color="secondaryText">
              {name}
            </Text>
            <Text variant="small" weight="bold">
              {formatPoints(getItemAt(values, lastStep))}
            </Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  legend: { flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
});
