import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useElementSize } from './useLayout';
import { useTheme } from './useTheme';

/** Width of a tabular digit of Inter ExtraBold, as a fraction of the font size, rounded up. */
const DIGIT_WIDTH_RATIO = 0.68;

interface FittedNumberProps {
  text: string;
  maxFontSize: number;
  /** Numbers in one row pass the same length, and so get the same size. */
  reservedLength?: number;
  color?: string;
  align?: 'left' | 'center';
  testID?: string;
}

export function getLongestLength(texts: string[]): number {
  return Math.max(...texts.map((text) => text.length));
}

/** A number at the largest size that fits the available width. Its height is constant. */
export function FittedNumber({
  text,
  maxFontSize,
  reservedLength = 0,
  color,
  align = 'center',
  testID,
}: FittedNumberProps): ReactNode {
  const { colors } = useTheme();
  const [size, handleLayout] = useElementSize();
  const textWidthRatio = Math.max(text.length, reservedLength) * DIGIT_WIDTH_RATIO;
  const fontSize = Math.floor(Math.min(maxFontSize, (size?.width ?? Infinity) / textWidthRatio));
  return (
    <View style={styles.container} onLayout={handleLayout}>
      <Text
        testID={testID}
        weight="extrabold"
        isNumeric
        align={align}
        allowFontScaling={false}
        numberOfLines={1}
        style={{ fontSize, lineHeight: Math.round(maxFontSize * 1.2), color: color ?? colors.text }}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'stretch' } });
