import type { ReactNode } from 'react';
import { getBoardDefinition } from '../../boards/registry';
import { useSetupForm } from '../../boards/common/useSetupForm';
import { Card, Section } from '../../components/Card';
import { ChoiceField, createNumberChoices } from '../../components/ChoiceGroup';
import { Grid } from '../../components/Stack';
import type { BoardType } from '../../domain/entities';
import { getBoardRules } from '../../domain/rules/registry';
import { useTranslator } from '../../translations/translator';
import { ParticipantNameField } from './ParticipantNameField';

export function TeamsCard({ boardType }: { boardType: BoardType }): ReactNode {
  const { t } = useTranslator();
  const { teams, players, settings, resizeLineup } = useSetupForm();
  const definition = getBoardDefinition(boardType);
  const { teamCount, playerCounts } = getBoardRules(boardType).getLineup(settings);
  if (teamCount === 0) return null;

  return (
    <Card>
      <Section title={t('setup.teams')}>
        <Grid columnCount={teams.length === 2 ? 2 : 1}>
          {teams.map(({ participantId }, index) => (
            <ParticipantNameField
              key={participantId}
              list="teams"
              index={index}
              columnIndex={index}
              label={t('setup.teamName', { number: index + 1 })}
            />
          ))}
        </Grid>
      </Section>
      {definition.TeamFields && <definition.TeamFields />}
      <ChoiceField
        label={t('setup.playersPerTeam')}
        choices={createNumberChoices(playerCounts.map((playerCount) => playerCount / teamCount))}
        value={players.length / teamCount}
        onChange={(playersPerTeam) => resizeLineup(teamCount, playersPerTeam)}
      />
    </Card>
  );
}
