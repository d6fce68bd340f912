import { useEffect, useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

// withTiming follows the system's reduced-motion setting.

interface RotatedViewProps {
  isRotated: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/**
 * Fills its parent and turns its content by 180°. The resting rotation is a static style, so that
 * touch measurement never depends on an animated value; only the transition is animated.
 */
export function RotatedView({ isRotated, style, testID, children }: RotatedViewProps): ReactNode {
  const remainingDegrees = useSharedValue(0);
  const wasRotated = useRef(isRotated);
  useLayoutEffect(() => {
    if (wasRotated.current === isRotated) return;
    wasRotated.current = isRotated;
    remainingDegrees.set(-180);
    remainingDegrees.set(withTiming(0, { duration: 250 }));
  }, [isRotated, remainingDegrees]);
  const transitionStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${remainingDegrees.get()}deg` }],
  }));

  return (
    <View testID={testID} collapsable={false} style={[styles.fill, isRotated && styles.rotated]}>
      <Animated.View style={[styles.fill, style, transitionStyle]}>{children}</Animated.View>
    </View>
  );
}

/** Slides its content a short distance into position when it mounts. */
export function SlideInView({ style, ...props }: ViewProps): ReactNode {
  const offset = useSharedValue(16);
  useEffect(() => offset.set(withTiming(0, { duration: 160 })), [offset]);
  const transitionStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View style={[style, transitionStyle]} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1, pointerEvents: 'box-none' },
  rotated: { transform: [{ rotate: '180deg' }] },
});
