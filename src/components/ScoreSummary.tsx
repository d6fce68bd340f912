import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getItemAt } from '../domain/arrays';
import type { BoardType, GameRecord } from '../domain/entities';
import { findLeaderIndexes, findWinnerIndexes } from '../domain/outcome';
import { getBoardRules } from '../domain/rules/registry';
import { calculateTotals } from '../domain/totals';
import { formatPoints } from '../translations/translator';
import { FittedNumber, getLongestLength } from './FittedNumber';
import { Icon } from './Icon';
import { ProgressBar } from './ProgressBar';
import { balanceColumns, Column, Grid, Row } from './Stack';
import { Text } from './Text';
import { getParticipantColors, useTheme } from './useTheme';

/** Returns "name total" for each column. */
export function describeTotals(record: GameRecord): string[] {
  return calculateTotals(record).map(
    (total, columnIndex) =>
      `${getItemAt(record.game.columns, columnIndex).name} ${formatPoints(total)}`,
  );
}

interface ScoreSummaryProps {
  record: GameRecord;
  boardType: BoardType;
}

/** The names and totals of a game, for cards outside its board. */
export function ScoreSummary({ record, boardType }: ScoreSummaryProps): ReactNode {
  const theme = useTheme();
  const { columns, settings, status } = record.game;
  const totals = calculateTotals(record);
  const fullBarTotal = getBoardRules(boardType).getTarget?.(settings) ?? Math.max(1, ...totals);
  const isFinished = status === 'finished';
  const markedIndexes = isFinished
    ? findWinnerIndexes(record, boardType)
    : findLeaderIndexes(record, boardType);
  const reservedLength = getLongestLength(totals.map(formatPoints));

  return (
    <Grid columnCount={balanceColumns(columns.length, 4)} gap="md">
      {columns.map((column, columnIndex) => {
        const total = getItemAt(totals, columnIndex);
        return (
          <Column key={column.participantId}>
            <Row gap="xs">
              <Text variant="small" color="secondaryText" numberOfLines={1} style={styles.name}>
                {column.name}
              </Text>
              {status !== 'abandoned' && markedIndexes.includes(columnIndex) && (
                <Icon name={isFinished ? 'trophy' : 'crown'} size={14} color="leader" />
              )}
            </Row>
            <FittedNumber
              text={formatPoints(total)}
              reservedLength={reservedLength}
              maxFontSize={columns.length > 3 ? 22 : 30}
              align="left"
            />
            <ProgressBar
              fraction={total / fullBarTotal}
              color={getParticipantColors(theme, columnIndex).text}
            />
          </Column>
        );
      })}
    </Grid>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
