import type { ReactNode } from 'react';
import { ProgressBar } from '../components/ProgressBar';
import { Text } from '../components/Text';
import { useTheme } from '../components/useTheme';
import { Dialog } from './Dialog';

export function ProgressModal({ title, fraction }: { title: string; fraction: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Dialog title={title} dismissal="none">
      <ProgressBar label={title} fraction={fraction} color={colors.accent} />
      <Text
        variant="small"
        color="secondaryText"
        align="right"
      >{`${Math.floor(fraction * 100)}%`}</Text>
    </Dialog>
  );
}
