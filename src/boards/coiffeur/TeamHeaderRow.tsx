import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FittedName } from '../../components/FittedName';
import { Column } from '../../components/Stack';
import { useWindowLayout } from '../../components/useLayout';
import { getParticipantColors, useTheme } from '../../components/useTheme';
import { GridRow } from './GridRow';

export function TeamHeaderRow({ names }: { names: string[] }): ReactNode {
  const theme = useTheme();
  const { isTablet, isShort } = useWindowLayout();
  const phoneVariant =
    names.length > 2 || names.some((name) => name.length > 10) ? 'caption' : 'label';
  return (
    <GridRow
      style={{ minHeight: isShort ? 32 : 44 }}
      cells={names.map((name, columnIndex) => (
        <Column
          key={columnIndex}
          style={[styles.team, { backgroundColor: getParticipantColors(theme, columnIndex).fill }]}
        >
          <FittedName
            name={name}
            variant={isTablet ? 'heading' : phoneVariant}
            weight="bold"
            color="onFill"
          />
        </Column>
      ))}
    />
  );
}

const styles = StyleSheet.create({ team: { flexGrow: 1, justifyContent: 'center', padding: 2 } });
