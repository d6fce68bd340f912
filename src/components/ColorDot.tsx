import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii } from '../theme';
import { useParticipantColors } from './useTheme';

export function ColorDot({ columnIndex }: { columnIndex: number }): ReactNode {
  const backgroundColor = useParticipantColors(columnIndex).text;
  return <View style={{ width: 10, height: 10, borderRadius: radii.round, backgroundColor }} />;
}
