import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Section } from '../../components/Card';
import { Bar } from '../../components/charts/Bar';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getParticipantColors, useTheme } from '../../components/useTheme';
import type { ParticipantStatistics, Statistics } from '../../domain/statistics';
import { useTranslator } from '../../translations/translator';

interface MetricCardProps {
  title: string;
  statistics: Statistics;
  /** Null when the participant has no data for this metric. */
  getValue: (participant: ParticipantStatistics) => number | null;
  getNote?: (participant: ParticipantStatistics) => string | null;
}

/** One figure per participant, each with a bar in proportion to its magnitude. */
export function MetricCard({ title, statistics, getValue, getNote }: MetricCardProps): ReactNode {
  const { formatAverage } = useTranslator();
  const theme = useTheme();
  const participants = [...statistics.participantsById.values()];
  const getMagnitude = (participant: ParticipantStatistics): number =>
    Math.abs(getValue(participant) ?? 0);
  const maxMagnitude = Math.max(...participants.map(getMagnitude));
  return (
    <Card>
      <Section title={title}>
        {participants.map((participant, index) => {
          const note = getNote?.(participant);
          const magnitude = getMagnitude(participant);
          return (
            <Column key={participant.column.participantId} gap="xs" accessible>
              <Row gap="sm">
                <Text numberOfLines={1} style={styles.name}>
                  {participant.column.name}
                </Text>
                {note && (
                  <Text variant="small" color="secondaryText">
                    {note}
                  </Text>
                )}
                <Text variant="heading" isNumeric align="right">
                  {formatAverage(getValue(participant))}
                </Text>
              </Row>
              <Bar
                segments={[
                  { size: magnitude, color: getParticipantColors(theme, index).text },
                  { size: maxMagnitude - magnitude, color: theme.colors.border },
                ]}
              />
            </Column>
          );
        })}
      </Section>
    </Card>
  );
}

export function GamesWonCard({ statistics }: { statistics: Statistics }): ReactNode {
  const { t } = useTranslator();
  return (
    <MetricCard
      title={t('statistics.gamesWon')}
      statistics={statistics}
      getValue={({ winCount }) => winCount}
    />
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
