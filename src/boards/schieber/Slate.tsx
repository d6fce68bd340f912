import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { ChalkStrokes } from '../../components/ChalkStrokes';
import { layOutStrokes } from '../../components/strokeLayout';
import { useElementSize, type Size } from '../../components/useLayout';
import { useTheme } from '../../components/useTheme';
import { calculateSlateMarks } from '../../domain/rules/schieber';
import { fontFamilies, radii } from '../../theme';

/** Below this height the marks would be illegible, and the slate gives way to the buttons. */
const MIN_HEIGHT = 56;

function SlateDrawing({ total, width, height }: Size & { total: number }): ReactNode {
  const { colors } = useTheme();
  const { hundreds, fifties, twenties, remainder } = calculateSlateMarks(total);
  const margin = Math.max(8, Math.min(width, height) * 0.08);
  const markHeight = Math.max(16, Math.min(64, width * 0.2, height * 0.22));
  const innerWidth = width - 2 * margin;
  const hundredsArea = { width: innerWidth, height: height / 2 - markHeight / 2 - margin };
  const hundredsLayout = layOutStrokes(hundreds, hundredsArea, markHeight);
  const twentiesLayout = layOutStrokes(
    twenties,
    { width: innerWidth, height: markHeight },
    markHeight,
  );
  const topY = margin + hundredsLayout.strokeHeight / 2;
  const bottomY = height - margin - markHeight / 2;
  const middleY = (topY + bottomY) / 2;
  const right = width - margin;

  return (
    <Svg width={width} height={height} style={[styles.drawing, { backgroundColor: colors.slate }]}>
      <Path
        d={`M${margin} ${topY}H${right}L${margin} ${bottomY}H${right}`}
        stroke={colors.slateLine}
        strokeWidth={2}
        strokeLinejoin="round"
        fill="none"
      />
      <ChalkStrokes layout={hundredsLayout} left={margin} top={margin} />
      {fifties > 0 && (
        <Path
          d={`M${width / 2 - markHeight * 0.3} ${middleY - markHeight * 0.4}l${markHeight * 0.6} ${markHeight * 0.8}`}
          stroke={colors.chalk}
          strokeWidth={1 + markHeight / 24}
          strokeLinecap="round"
        />
      )}
      <ChalkStrokes
        layout={twentiesLayout}
        left={margin + markHeight * 0.3}
        top={bottomY - markHeight / 2}
      />
      {remainder > 0 && (
        <SvgText
          x={right}
          y={middleY + markHeight * 0.45}
          textAnchor="end"
          fontSize={Math.max(14, markHeight * 0.75)}
          fontFamily={fontFamilies.semibold}
          fill={colors.chalk}
        >
          {remainder}
        </SvgText>
      )}
    </Svg>
  );
}

/** The total in chalk on the traditional Z. It fills the free height of its parent. */
export function Slate({ total }: { total: number }): ReactNode {
  const [size, handleLayout] = useElementSize();
  return (
    <View style={styles.slate} onLayout={handleLayout}>
      {size && size.height >= MIN_HEIGHT && <SlateDrawing total={total} {...size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  slate: { flexGrow: 1, alignSelf: 'stretch', borderRadius: radii.button, overflow: 'hidden' },
  drawing: { position: 'absolute' },
});
