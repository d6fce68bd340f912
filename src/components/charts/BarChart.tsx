import type { ReactNode } from 'react';
import { G, Rect } from 'react-native-svg';
import { useTheme } from '../useTheme';
import { ChartFrame, ChartLabel } from './ChartFrame';

const HEIGHT = 150;
const BASELINE = HEIGHT - 22;
const MAX_BAR_HEIGHT = BASELINE - 20;

interface BarChartProps {
  title: string;
  bars: { label: string; value: number }[];
}

export function BarChart({ title, bars }: BarChartProps): ReactNode {
  const { colors } = useTheme();
  const maxValue = Math.max(1, ...bars.map(({ value }) => value));

  function renderBars(width: number): ReactNode {
    const slotWidth = width / bars.length;
    const barWidth = Math.min(48, slotWidth * 0.7);
    return bars.map(({ label, value }, index) => {
      const centerX = (index + 0.5) * slotWidth;
      const barHeight = Math.max(2, (value / maxValue) * MAX_BAR_HEIGHT);
      return (
        <G key={label}>
          <Rect
            x={centerX - barWidth / 2}
            y={BASELINE - barHeight}
            width={barWidth}
            height={barHeight}
            rx={4}
            fill={value === 0 ? colors.border : colors.accentFill}
          />
          <ChartLabel text={String(value)} x={centerX} y={BASELINE - barHeight - 6} isValue />
          <ChartLabel text={label} x={centerX} y={HEIGHT - 4} />
        </G>
      );
    });
  }

  const description = bars.map(({ label, value }) => `${label} ${value}`).join(', ');
  return <ChartFrame label={`${title}: ${description}`} height={HEIGHT} renderChart={renderBars} />;
}
