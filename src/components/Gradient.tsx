import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from './useTheme';

const START = { x: 0, y: 0 };
const END = { x: 1, y: 0 };

/** Fills its parent with a gradient of the theme. */
export function Gradient({ name }: { name: 'headerGradient' | 'buttonGradient' }): ReactNode {
  return (
    <LinearGradient
      colors={useTheme()[name]}
      start={START}
      end={END}
      style={StyleSheet.absoluteFill}
    />
  );
}
