import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { radii } from '../theme';
import { createStylesHook } from './useTheme';

interface ProgressBarProps {
  fraction: number;
  color: string;
  /** Without a label the bar only repeats a number beside it, and screen readers skip it. */
  label?: string;
  hasHalfwayMark?: boolean;
}

export function ProgressBar({
  fraction,
  color,
  label,
  hasHalfwayMark,
}: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = Math.floor(Math.min(1, Math.max(0, fraction)) * 100);
  // withTiming follows the system's reduced-motion setting.
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: 250 }),
  }));
  const accessibilityProps = label !== undefined && {
    accessible: true,
    role: 'progressbar' as const,
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  };
  return (
    <View style={styles.track} {...accessibilityProps}>
      <Animated.View style={[styles.fill, { backgroundColor: color }, fillStyle]} />
      {hasHalfwayMark && <View style={styles.halfwayMark} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    alignSelf: 'stretch',
    height: 6,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  fill: { height: 6, borderRadius: radii.round },
  halfwayMark: {
    position: 'absolute',
    left: '50%',
    top: -3,
    width: 2,
    height: 12,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.secondaryText,
  },
}));
