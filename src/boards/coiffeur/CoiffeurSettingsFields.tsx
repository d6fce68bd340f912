import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { ChoiceField, createNumberChoices } from '../../components/ChoiceGroup';
import { listIntegers } from '../../domain/arrays';
import {
  createGameType,
  createStandardTypes,
  renumberTypes,
  ROW_COUNT_RANGE,
  TEAM_COUNTS,
  type CoiffeurSettings,
  type GameType,
  type GameTypeId,
} from '../../domain/rules/coiffeurSettings';
import { useTranslator } from '../../translations/translator';
import { useSetupForm } from '../common/useSetupForm';
import { GameTypeOrder } from './GameTypeOrder';
import { GameTypePicker } from './GameTypePicker';

const ROUND_CHOICES = createNumberChoices(listIntegers(ROW_COUNT_RANGE.min, ROW_COUNT_RANGE.max));

export function CoiffeurTeamFields(): ReactNode {
  const { t } = useTranslator();
  const { settings, players, updateSettings, resizeLineup } = useSetupForm<CoiffeurSettings>();
  return (
    <ChoiceField
      label={t('setup.teamCount')}
      choices={createNumberChoices(TEAM_COUNTS)}
      value={settings.teamCount}
      onChange={(teamCount) => {
        updateSettings({ teamCount });
        resizeLineup(teamCount, players.length / settings.teamCount);
      }}
    />
  );
}

export function CoiffeurSettingsFields({ hasEntries }: { hasEntries: boolean }): ReactNode {
  const { t } = useTranslator();
  const {
    settings: { rounds, types },
    updateSettings,
  } = useSetupForm<CoiffeurSettings>();

  function setTypes(nextTypes: GameType[]): void {
    updateSettings({ types: renumberTypes(nextTypes, hasEntries) });
  }

  function toggleType(id: GameTypeId): void {
    if (types.some((type) => type.id === id))
      return setTypes(types.filter((type) => type.id !== id));
    const newType = createGameType(id, types.length);
    setTypes([
      ...types,
      newType.custom ? { ...newType, name: t('coiffeur.types.custom.name') } : newType,
    ]);
  }

  function pickStandardTypes(): void {
    const standardTypes = createStandardTypes();
    updateSettings({ rounds: standardTypes.length, types: standardTypes });
  }

  return (
    <>
      <Card>
        <ChoiceField
          label={t('coiffeur.rounds')}
          hint={t('coiffeur.roundsHint')}
          choices={ROUND_CHOICES}
          columnCount={4}
          value={rounds}
          onChange={(value) => updateSettings({ rounds: value })}
        />
        <Section title={t('coiffeur.gameTypes')}>
          <Button
            variant="secondary"
            isCompact
            icon="auto-fix"
            label={t('coiffeur.standardTypes')}
            onPress={pickStandardTypes}
          />
          <GameTypePicker pickedIds={types.map(({ id }) => id)} onToggle={toggleType} />
        </Section>
      </Card>
      {types.length > 0 && (
        <Card>
          <Section title={t('coiffeur.order')} hint={t('coiffeur.orderHint')}>
            <GameTypeOrder onChange={setTypes} />
          </Section>
        </Card>
      )}
    </>
  );
}
