import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, spacing } from '../theme';
import { useTranslator } from '../translations/translator';
import { useCardStyles } from './Card';
import { Row } from './Stack';
import { Text } from './Text';
import { UndoButton } from './UndoButton';

interface LastEntryBarProps {
  /** Null when the game has no entries. */
  lastEntry: { text: string; onUndo: () => void } | null;
}

export function LastEntryBar({ lastEntry }: LastEntryBarProps): ReactNode {
  const { t } = useTranslator();
  return (
    <Row style={[useCardStyles().frame, styles.bar]}>
      <Text
        variant="small"
        color="secondaryText"
        numberOfLines={2}
        testID="last-entry"
        style={styles.text}
      >
        {lastEntry?.text ?? t('board.noEntries')}
      </Text>
      {lastEntry && <UndoButton entryText={lastEntry.text} onPress={lastEntry.onUndo} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  // In a narrow pane the button wraps below the text.
  bar: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignContent: 'center',
    minHeight: MIN_TARGET_SIZE + 2,
    paddingLeft: spacing.md,
  },
  text: { flexGrow: 1, flexBasis: 140, paddingVertical: spacing.xs },
});
