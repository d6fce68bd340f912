import { useCallback, type ReactElement, type ReactNode } from 'react';
import { describeGameTime, describeOutcome } from '../boards/common/descriptions';
import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { ScreenList } from '../components/Screen';
import { StatusMessage } from '../components/StatusMessage';
import type { GameRecord } from '../domain/entities';
import { ScoreCard } from '../listitems/ScoreCard';
import type { ScreenProps } from '../navigation/routes';
import { useBoardState, useOverlayActions, usePastGames } from '../stores/appContext';
import { useLoadedValue } from '../stores/useAsyncValue';
import { useTranslator } from '../translations/translator';
import { LoadStateView } from './LoadStateView';
import { OutcomePill } from './OutcomePill';
import { ProfileScreen } from './ProfileScreen';

export function PastGamesScreen({ navigation }: ScreenProps<'PastGames'>): ReactNode {
  const translator = useTranslator();
  const { t } = translator;
  const {
    profile: { boardType },
    game,
  } = useBoardState();
  const { setToast } = useOverlayActions();
  const { records, hasMore, loadFirstPage, loadNextPage } = usePastGames();
  const firstPage = useLoadedValue(useCallback(() => loadFirstPage(game), [loadFirstPage, game]));

  function showMore(): void {
    loadNextPage(game).catch(() => setToast({ message: t('errors.loadTitle'), tone: 'error' }));
  }

  function renderGame(record: GameRecord): ReactElement {
    return (
      <ScoreCard
        title={t('board.game', { number: record.game.number })}
        subtitle={describeGameTime(record.game, translator)}
        hint={describeOutcome(record, boardType, t)}
        accessory={<Icon name="chevron-right" color="accent" />}
        boardType={boardType}
        record={record}
        onPress={() => navigation.navigate('PastGame', { record })}
      >
        <OutcomePill record={record} boardType={boardType} />
      </ScoreCard>
    );
  }

  return (
    <ProfileScreen title={t('pastGames.title')}>
      <LoadStateView
        asyncValue={firstPage}
        renderValue={() => (
          <ScreenList
            data={records}
            keyExtractor={(record) => record.game.id}
            initialNumToRender={6}
            renderItem={({ item }) => renderGame(item)}
            ListEmptyComponent={
              hasMore ? null : (
                <StatusMessage
                  icon="archive-outline"
                  title={t('pastGames.empty')}
                  message={t('pastGames.emptyHint')}
                />
              )
            }
            ListFooterComponent={
              hasMore ? (
                <Button variant="secondary" label={t('pastGames.showMore')} onPress={showMore} />
              ) : null
            }
          />
        )}
      />
    </ProfileScreen>
  );
}
