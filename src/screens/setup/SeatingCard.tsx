import type { ReactNode } from 'react';
import { fillParticipants, useSetupForm } from '../../boards/common/useSetupForm';
import { Button, IconButton } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ReorderableList } from '../../components/ReorderableList';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStylesHook } from '../../components/useTheme';
import { getColumnIndexOfSeat } from '../../domain/dealer';
import type { BoardType } from '../../domain/entities';
import { getBoardRules } from '../../domain/rules/registry';
import { getFirstDealer, type ParticipantSetup } from '../../domain/setup';
import { radii } from '../../theme';
import { useTranslator } from '../../translations/translator';
import { ParticipantNameField } from './ParticipantNameField';

export function SeatingCard({ boardType }: { boardType: BoardType }): ReactNode {
  const { t } = useTranslator();
  const styles = useStyles();
  const form = useSetupForm();
  const { players, setParticipants, setFirstDealerId } = form;
  const { teamCount, playerCounts } = getBoardRules(boardType).getLineup(form.settings);
  const hasTeams = teamCount > 0;
  const canAddPlayer = playerCounts.includes(players.length + 1);
  const canRemovePlayer = playerCounts.includes(players.length - 1);
  const setPlayers = (nextPlayers: ParticipantSetup[]): void =>
    setParticipants('players', nextPlayers);

  function renderPlayer(player: ParticipantSetup, index: number): ReactNode {
    const { participantId, name } = player;
    const isFirstDealer = getFirstDealer(form).participantId === participantId;
    return (
      <Row gap="xs" align="flex-start">
        <Column fill>
          <ParticipantNameField
            list="players"
            index={index}
            columnIndex={getColumnIndexOfSeat(index, teamCount)}
            label={t('setup.playerName', { number: index + 1 })}
          />
        </Column>
        <Touchable
          role="radio"
          aria-checked={isFirstDealer}
          label={t('setup.firstDealer', { name })}
          onPress={() => setFirstDealerId(participantId)}
          style={[styles.dealerButton, isFirstDealer && styles.selectedDealerButton]}
        >
          <Icon
            name={isFirstDealer ? 'cards' : 'cards-outline'}
            color={isFirstDealer ? 'onFill' : 'secondaryText'}
          />
        </Touchable>
        {!hasTeams && (
          <IconButton
            label={t('setup.removePlayer', { name })}
            icon="close"
            disabled={!canRemovePlayer}
            onPress={() => setPlayers(players.filter((other) => other !== player))}
          />
        )}
      </Row>
    );
  }

  return (
    <Card>
      <Section
        title={t('setup.seating')}
        hint={t(hasTeams ? 'setup.teamSeatingHint' : 'setup.seatingHint')}
      >
        <ReorderableList
          items={players}
          getKey={({ participantId }) => participantId}
          getName={({ name }) => name}
          renderItem={renderPlayer}
          onReorder={setPlayers}
        />
        {!hasTeams && (
          <Button
            variant="secondary"
            isCompact
            icon="plus"
            label={t('setup.addPlayer')}
            disabled={!canAddPlayer}
            onPress={() =>
              setPlayers(fillParticipants(players, players.length + 1, 'setup.defaultPlayer', t))
            }
          />
        )}
        {!hasTeams && !(canAddPlayer && canRemovePlayer) && (
          <Text variant="small" color="secondaryText" align="center">
            {t(canAddPlayer ? 'setup.minPlayers' : 'setup.maxPlayers', { limit: players.length })}
          </Text>
        )}
      </Section>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  dealerButton: {
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
  },
  selectedDealerButton: { backgroundColor: colors.accentFill, borderColor: colors.accentFill },
}));
