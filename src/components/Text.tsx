import { createContext, useContext, type ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { fontFamilies, textVariants, type ColorRole } from '../theme';
import { useTheme } from './useTheme';

/** Upper limit of the system font scale. Layouts that do not scroll provide a lower one. */
export const FontScaleLimitContext = createContext(2);
export const FIXED_LAYOUT_FONT_SCALE_LIMIT = 1.3;

const TABULAR_DIGITS: TextStyle = { fontVariant: ['tabular-nums'] };

interface TextProps extends NativeTextProps {
  variant?: keyof typeof textVariants;
  weight?: keyof typeof fontFamilies;
  color?: ColorRole;
  /** Gives all digits one width. It also widens hyphens, so it is not for names. */
  isNumeric?: boolean;
  /** A fixed alignment keeps right-to-left names in line with the rest of the layout. */
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align = 'left',
  isNumeric,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={useContext(FontScaleLimitContext)}
      style={[
        textVariants[variant],
        isNumeric && TABULAR_DIGITS,
        { color: colors[color], textAlign: align },
        // Native shrinking scales the font but not lineHeight, and then never finds a size that fits.
        props.adjustsFontSizeToFit && { lineHeight: undefined },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...props}
    />
  );
}
