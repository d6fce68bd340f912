import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { getBoardDefinition } from '../boards/registry';
import { Button } from '../components/Button';
import { Notice, Pill } from '../components/Pill';
import { Screen, ScreenList } from '../components/Screen';
import { StatusMessage } from '../components/StatusMessage';
import { findFreeProfileName } from '../domain/names';
import { ScoreCard } from '../listitems/ScoreCard';
import { ProfileNameModal } from '../modals/ProfileNameModal';
import type { ScreenProps } from '../navigation/routes';
import { useOverlayActions } from '../stores/appContext';
import { useProfileSummaries, type ProfileSummary } from '../stores/profiles';
import { useTranslator } from '../translations/translator';
import { LoadStateView } from './LoadStateView';
import { useProfileMenu } from './useProfileMenu';

export function ProfileListScreen({ navigation, route }: ScreenProps<'ProfileList'>): ReactNode {
  const { boardType } = route.params;
  const { t, formatDate, formatWeekday } = useTranslator();
  const { openDialog } = useOverlayActions();
  const summaries = useProfileSummaries(boardType);
  useFocusEffect(summaries.load);
  const isLoaded = summaries.state.status === 'loaded';
  const takenNames =
    summaries.state.status === 'loaded'
      ? summaries.state.value.map(({ profile }) => profile.name)
      : [];
  const openProfileMenu = useProfileMenu(takenNames, summaries.load);

  function openNameDialog(): void {
    openDialog(
      <ProfileNameModal
        title={t('profiles.create')}
        submitLabel={t('profiles.next')}
        initialName={findFreeProfileName(formatWeekday(Date.now()), takenNames)}
        takenNames={takenNames}
        onSubmit={(name) => {
          navigation.navigate('NewProfile', { boardType, name });
          return true;
        }}
      />,
    );
  }

  function renderProfile(summary: ProfileSummary): ReactElement {
    const { profile, board } = summary;
    return (
      <ScoreCard
        title={profile.name}
        subtitle={formatDate(profile.updatedAt)}
        accessory={board && <Pill text={t('board.game', { number: board.game.number })} />}
        boardType={boardType}
        record={board}
        menu={{
          label: t('profiles.menu', { name: profile.name }),
          onPress: () => openProfileMenu(summary),
        }}
        onPress={() => navigation.navigate('Board', { profileId: profile.id, name: profile.name })}
      >
        {!board && (
          <Notice tone="danger" icon="alert-circle-outline" text={t('errors.unreadableProfile')} />
        )}
      </ScoreCard>
    );
  }

  return (
    <Screen
      title={t(`boards.${boardType}.name`)}
      subtitle={t('profiles.title')}
      onBack={navigation.goBack}
      footer={
        isLoaded && <Button label={t('profiles.create')} icon="plus" onPress={openNameDialog} />
      }
    >
      <LoadStateView
        asyncValue={summaries}
        renderValue={(items) => (
          <ScreenList
            data={items}
            keyExtractor={({ profile }) => profile.id}
            renderItem={({ item }) => renderProfile(item)}
            ListEmptyComponent={
              <StatusMessage
                icon={getBoardDefinition(boardType).icon}
                title={t('profiles.empty')}
                message={t('profiles.emptyHint')}
              />
            }
          />
        )}
      />
    </Screen>
  );
}
