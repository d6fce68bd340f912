import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { PointsField } from '../../components/PointsField';
import { Column, Row } from '../../components/Stack';
import { countDeals } from '../../domain/entryGroups';
import { setDialogRotation } from '../../domain/preferences';
import {
  addSchieberRound,
  calculateRawPoints,
  type SchieberSettings,
} from '../../domain/rules/schieber';
import { useDialog } from '../../modals/dialogContext';
import { KeypadModal } from '../../modals/KeypadModal';
import { usePointsForm } from '../../modals/usePointsForm';
import { useBoardState } from '../../stores/appContext';
import { useTranslator } from '../../translations/translator';
import { getColumnName } from '../common/descriptions';
import { useBoardCommands } from '../common/useBoardCommands';
import { createMaxValidator } from '../common/validation';
import { MultiplierSelector } from './MultiplierSelector';

const SCORING_FIELD = 0;
const OPPONENT_FIELD = 1;

export function SchieberRoundModal({
  initialColumnIndex,
}: {
  initialColumnIndex: number;
}): ReactNode {
  const { t } = useTranslator();
  const board = useBoardState<SchieberSettings>();
  const { runCommand } = useBoardCommands();
  const { isRotated, setRotated } = useDialog();
  const { settings } = board.game;
  const { pointsPerRound } = settings;
  const [scoringColumnIndex, setScoringColumnIndex] = useState(initialColumnIndex);
  // Until one is chosen here the dialog follows the board, whose last tap may still be saving.
  const [chosenMultiplier, setChosenMultiplier] = useState<number | null>(null);
  const multiplier = chosenMultiplier ?? board.profile.preferences.multiplier;
  const form = usePointsForm({
    initialValues: [null, null],
    validatePoints: createMaxValidator(pointsPerRound, t),
  });

  const [typedPoints = null, opponentPoints = null] = form.points;
  const cardPoints = form.isMatch ? 'match' : typedPoints;
  const rawPoints =
    cardPoints === null ? null : calculateRawPoints({ cardPoints, opponentPoints }, settings);
  const sum = rawPoints && !form.isMatch ? rawPoints.scoring + rawPoints.opponent : pointsPerRound;

  function toggleRotation(): void {
    setRotated(!isRotated);
    runCommand(setDialogRotation(scoringColumnIndex, !isRotated));
  }

  function selectScoringTeam(columnIndex: number): void {
    if (columnIndex !== scoringColumnIndex) form.setField(OPPONENT_FIELD, null);
    setScoringColumnIndex(columnIndex);
    form.focusField(SCORING_FIELD);
  }

  function selectMatch(): void {
    form.setField(OPPONENT_FIELD, null);
    form.setField(SCORING_FIELD, 'match');
  }

  function renderTeamField(columnIndex: number): ReactNode {
    const name = getColumnName(board, columnIndex);
    const isScoring = columnIndex === scoringColumnIndex;
    const points = isScoring ? rawPoints?.scoring : (opponentPoints ?? rawPoints?.opponent);
    const isInvalid = points !== undefined && points > pointsPerRound && !form.isMatch;
    const canOverwrite = !isScoring && !form.isMatch;
    return (
      <Column key={columnIndex} fill>
        <PointsField
          columnIndex={columnIndex}
          name={name}
          text={points === undefined ? null : String(points)}
          caption={
            points === undefined || form.errorMessage
              ? ''
              : `× ${multiplier} = ${points * multiplier}`
          }
          isFocused={form.focusIndex === (isScoring ? SCORING_FIELD : OPPONENT_FIELD)}
          isCalculated={!isScoring && opponentPoints === null}
          isInvalid={isInvalid}
          hasCornerButton={canOverwrite}
          onPress={() => selectScoringTeam(columnIndex)}
        />
        {canOverwrite && (
          <View style={styles.pencil}>
            <IconButton
              label={t('schieber.overwrite', { name })}
              icon="pencil-outline"
              onPress={() => form.focusField(OPPONENT_FIELD)}
            />
          </View>
        )}
      </Column>
    );
  }

  const focusedColumnIndex =
    form.focusIndex === SCORING_FIELD ? scoringColumnIndex : 1 - scoringColumnIndex;
  return (
    <KeypadModal
      title={t('board.roundNumber', { number: countDeals(board.entries) + 1 })}
      headerAction={{ label: t('schieber.rotateDialog'), icon: 'sync', onPress: toggleRotation }}
      form={form}
      hint={t(form.isMatch ? 'schieber.matchHint' : 'schieber.roundHint', {
        name: getColumnName(board, focusedColumnIndex),
      })}
      warning={sum === pointsPerRound ? undefined : t('table.sum', { sum, total: pointsPerRound })}
      controls={<MultiplierSelector value={multiplier} onChange={setChosenMultiplier} />}
      cornerKey={{ label: t('board.match'), onPress: selectMatch }}
      saveLabel={t('board.saveRound')}
      onSave={
        cardPoints === null
          ? null
          : () =>
              runCommand(
                addSchieberRound({ scoringColumnIndex, cardPoints, opponentPoints, multiplier }),
              )
      }
    >
      <Row gap="sm" align="stretch" role="radiogroup">
        {[0, 1].map(renderTeamField)}
      </Row>
    </KeypadModal>
  );
}

const styles = StyleSheet.create({ pencil: { position: 'absolute', top: 0, right: 0 } });
