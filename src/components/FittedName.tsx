import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { textVariants } from '../theme';
import { getLongestLength } from './FittedNumber';
import { FIXED_LAYOUT_FONT_SCALE_LIMIT, Text } from './Text';
import { useElementSize } from './useLayout';

/** Average width of a bold letter of Inter, as a fraction of the font size. */
const LETTER_WIDTH_RATIO = 0.6;

interface FittedNameProps extends Pick<ComponentProps<typeof Text>, 'color' | 'style' | 'weight'> {
  name: string;
  variant: keyof typeof textVariants;
}

/** A centred name on two lines, or shortened on one where wrapping would split a word. */
export function FittedName({ name, variant, ...props }: FittedNameProps): ReactNode {
  const [size, handleLayout] = useElementSize();
  const fontScale = Math.min(useWindowDimensions().fontScale, FIXED_LAYOUT_FONT_SCALE_LIMIT);
  const letterWidth = textVariants[variant].fontSize * fontScale * LETTER_WIDTH_RATIO;
  const longestWordWidth = getLongestLength(name.split(/[\s-]/)) * letterWidth;
  return (
    <View style={styles.container} onLayout={handleLayout}>
      <Text
        variant={variant}
        align="center"
        numberOfLines={size && longestWordWidth > size.width ? 1 : 2}
        {...props}
      >
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'stretch' } });
