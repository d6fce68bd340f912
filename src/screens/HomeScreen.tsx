import { useFocusEffect } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { getBoardDefinition } from '../boards/registry';
import { Screen, ScreenScrollView } from '../components/Screen';
import { Grid } from '../components/Stack';
import { useWindowLayout } from '../components/useLayout';
import { BOARD_TYPES } from '../domain/entities';
import { BoardTile } from '../listitems/BoardTile';
import { ContinueCard } from '../listitems/ContinueCard';
import type { ScreenProps } from '../navigation/routes';
import { useHomeOverview, type HomeOverview } from '../stores/profiles';
import { useTranslator } from '../translations/translator';
import { LoadStateView } from './LoadStateView';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactNode {
  const { t } = useTranslator();
  const { isLandscape } = useWindowLayout();
  const overview = useHomeOverview();
  useFocusEffect(overview.load);

  function renderOverview({ profiles, lastUsedBoard }: HomeOverview): ReactNode {
    const [firstTile, ...otherTiles] = BOARD_TYPES.map((boardType) => (
      <BoardTile
        key={boardType}
        boardType={boardType}
        icon={getBoardDefinition(boardType).icon}
        profileCount={profiles.filter((profile) => profile.boardType === boardType).length}
        onPress={() => navigation.navigate('ProfileList', { boardType })}
      />
    ));
    const continueCard = lastUsedBoard && (
      <ContinueCard
        key="continue"
        board={lastUsedBoard}
        onPress={() =>
          navigation.navigate('Board', {
            profileId: lastUsedBoard.profile.id,
            name: lastUsedBoard.profile.name,
          })
        }
      />
    );
    const topCards = continueCard ? [continueCard, firstTile] : [firstTile];
    return (
      <ScreenScrollView maxWidth={isLandscape ? 1040 : undefined}>
        <Grid columnCount={isLandscape ? topCards.length : 1} gap="md">
          {topCards}
        </Grid>
        <Grid columnCount={isLandscape ? 4 : 2} gap="md">
          {otherTiles}
        </Grid>
      </ScreenScrollView>
    );
  }

  return (
    <Screen
      title={t('app.name')}
      subtitle={t('app.subtitle')}
      actions={[
        {
          label: t('settings.title'),
          icon: 'cog-outline',
          onPress: () => navigation.navigate('Settings'),
        },
      ]}
    >
      <LoadStateView asyncValue={overview} renderValue={renderOverview} />
    </Screen>
  );
}
