import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../components/Card';
import { ColorDot } from '../components/ColorDot';
import { Pill } from '../components/Pill';
import { Column, Row } from '../components/Stack';
import { Text } from '../components/Text';
import { UndoButton } from '../components/UndoButton';
import type { Timestamp } from '../domain/entities';
import { spacing } from '../theme';
import { useTranslator } from '../translations/translator';

export interface EntryLine {
  columnIndex: number;
  name: string;
  /** How `value` came about, such as "100 × 3". */
  detail?: string;
  value: string;
}

export interface EntryDescription {
  title: string;
  /** The whole entry in one line, title included. */
  summary: string;
  lines: EntryLine[];
  warning?: string | null;
}

interface HistoryItemProps {
  description: EntryDescription;
  createdAt: Timestamp;
  onUndo?: () => void;
}

export function HistoryItem({
  description: { title, summary, lines, warning },
  createdAt,
  onUndo,
}: HistoryItemProps): ReactNode {
  const { formatTime } = useTranslator();
  return (
    <Card style={styles.card}>
      <Row gap="sm" style={[styles.header, onUndo && styles.headerWithUndo]}>
        <Row fill gap="sm" style={styles.titles}>
          <Text variant="label">{title}</Text>
          <Text variant="small" color="secondaryText">
            {formatTime(createdAt)}
          </Text>
          {warning && <Pill tone="danger" icon="alert" text={warning} />}
        </Row>
        {onUndo && <UndoButton entryText={summary} onPress={onUndo} />}
      </Row>
      <Column gap="xs">
        {lines.map(({ columnIndex, name, detail, value }) => (
          <Row key={columnIndex} gap="sm" accessible>
            <ColorDot columnIndex={columnIndex} />
            <Text numberOfLines={1} style={styles.name}>
              {name}
            </Text>
            {detail !== undefined && (
              <Text variant="small" color="secondaryText">
                {detail}
              </Text>
            )}
            <Text variant="heading" isNumeric align="right" style={styles.value}>
              {value}
            </Text>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  header: { minHeight: 40 },
  headerWithUndo: { marginRight: -spacing.md },
  titles: { flexWrap: 'wrap', rowGap: 0 },
  name: { flex: 1 },
  value: { minWidth: 48 },
});
