import type { ReactNode } from 'react';
import { getBoardDefinition } from '../boards/registry';
import { describeGameTime } from '../boards/common/descriptions';
import { Card, Section } from '../components/Card';
import { ScoreSummary } from '../components/ScoreSummary';
import { Column } from '../components/Stack';
import { Text } from '../components/Text';
import { PromptModal } from '../modals/PromptModal';
import type { ScreenProps } from '../navigation/routes';
import { useBoardState, useOverlayActions, usePastGames } from '../stores/appContext';
import { useSave } from '../stores/useSave';
import { joinParts, useTranslator } from '../translations/translator';
import { HistoryList } from './HistoryList';
import { OutcomePill } from './OutcomePill';
import { ProfileScreen } from './ProfileScreen';
import { ScoreChartCard } from './ScoreChartCard';
import { useShareResult } from './useShareResult';

export function PastGameScreen({ navigation, route }: ScreenProps<'PastGame'>): ReactNode {
  const { record } = route.params;
  const { game } = record;
  const translator = useTranslator();
  const { t } = translator;
  const { profile } = useBoardState();
  const { boardType } = profile;
  const { openDialog } = useOverlayActions();
  const { deleteGame } = usePastGames();
  const saveWrite = useSave();
  const shareResult = useShareResult(profile);

  function confirmDelete(): void {
    openDialog(
      <PromptModal
        title={t('pastGames.deleteTitle', { number: game.number })}
        message={t('pastGames.deleteMessage')}
        choices={[
          {
            label: t('common.delete'),
            variant: 'danger',
            onPress: () => saveWrite(() => deleteGame(game.id).then(navigation.goBack)),
          },
        ]}
      />,
    );
  }

  const rules = joinParts(
    t(`boards.${boardType}.name`),
    getBoardDefinition(boardType).describeRules(game.settings, t),
  );
  const header = (
    <Column gap="md">
      <Card>
        <Section title={describeGameTime(game, translator)} hint={rules} />
        <ScoreSummary record={record} boardType={boardType} />
        <OutcomePill record={record} boardType={boardType} />
      </Card>
      <ScoreChartCard record={record} />
      <Text variant="label" role="heading">
        {t('pastGames.entries')}
      </Text>
    </Column>
  );

  return (
    <ProfileScreen
      title={t('board.game', { number: game.number })}
      actions={[
        {
          label: t('board.shareResult'),
          icon: 'share-variant',
          onPress: () => shareResult(record),
        },
        { label: t('pastGames.delete'), icon: 'trash-can-outline', onPress: confirmDelete },
      ]}
    >
      <HistoryList record={record} boardType={boardType} header={header} />
    </ProfileScreen>
  );
}
