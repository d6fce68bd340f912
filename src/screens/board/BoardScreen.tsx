import { useCallback, useEffect, type ReactNode } from 'react';
import { getBoardDefinition } from '../../boards/registry';
import { BoardRotationContext } from '../../boards/common/boardRotation';
import { useBoardCommands } from '../../boards/common/useBoardCommands';
import type { HeaderAction } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { toggleBoardRotation } from '../../domain/preferences';
import type { ScreenProps } from '../../navigation/routes';
import { useAppContext, useBoardState } from '../../stores/appContext';
import { useLoadedValue } from '../../stores/useAsyncValue';
import { joinParts, useTranslator } from '../../translations/translator';
import { LoadStateView } from '../LoadStateView';
import { BoardBody } from './BoardBody';
import { useBoardFeedback } from './useBoardFeedback';
import { useBoardMenu } from './useBoardMenu';

type BoardScreenProps = ScreenProps<'Board'>;

function OpenBoard({ navigation }: Pick<BoardScreenProps, 'navigation'>): ReactNode {
  const { t } = useTranslator();
  const { services } = useAppContext();
  const board = useBoardState();
  const { runCommand } = useBoardCommands();
  const { name, boardType, preferences } = board.profile;
  const definition = getBoardDefinition(boardType);
  const openMenu = useBoardMenu(board, navigation);
  useBoardFeedback();
  useEffect(() => services.keepScreenAwake(), [services]);

  const shortcut: HeaderAction = definition.isRotatable
    ? { label: t('board.rotate'), icon: 'sync', onPress: () => runCommand(toggleBoardRotation) }
    : {
        label: t('statistics.title'),
        icon: 'chart-bar',
        onPress: () => navigation.navigate('Statistics'),
      };

  return (
    <Screen
      title={name}
      subtitle={joinParts(
        t(`boards.${boardType}.name`),
        definition.describeRules(board.game.settings, t),
      )}
      onBack={navigation.goBack}
      actions={[shortcut, { label: t('common.menu'), icon: 'dots-vertical', onPress: openMenu }]}
    >
      <BoardRotationContext value={preferences.isBoardRotated}>
        <BoardBody board={board} />
      </BoardRotationContext>
    </Screen>
  );
}

export function BoardScreen({ navigation, route }: BoardScreenProps): ReactNode {
  const { profileId, name } = route.params;
  const { boardStore } = useAppContext();
  const opening = useLoadedValue(
    useCallback(() => boardStore.getState().openProfile(profileId), [boardStore, profileId]),
  );

  if (opening.state.status === 'loaded') return <OpenBoard navigation={navigation} />;
  return (
    <Screen title={name} onBack={navigation.goBack}>
      <LoadStateView asyncValue={opening} renderValue={() => null} />
    </Screen>
  );
}
