import { useEffect, useState, type ReactNode } from 'react';
import { fillParticipants } from '../../boards/common/useSetupForm';
import { getItemAt } from '../../domain/arrays';
import type { BoardType } from '../../domain/entities';
import type { RoundingMode } from '../../domain/rules/boardRules';
import { getBoardRules } from '../../domain/rules/registry';
import type { ProfileSetup } from '../../domain/setup';
import { useSingleSubmit } from '../../modals/dialogContext';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSettings } from '../../stores/appContext';
import { useProfileActions } from '../../stores/profiles';
import { useSave } from '../../stores/useSave';
import { useTranslator, type Translate } from '../../translations/translator';
import { SetupForm } from './SetupForm';

const DEFAULT_PLAYER_COUNT = 4;

function createDefaultSetup(
  boardType: BoardType,
  defaultRounding: RoundingMode,
  t: Translate,
): ProfileSetup {
  const rules = getBoardRules(boardType);
  const settings = rules.createDefaultSettings(defaultRounding);
  const teams = fillParticipants([], rules.getLineup(settings).teamCount, 'setup.defaultTeam', t);
  const players = fillParticipants([], DEFAULT_PLAYER_COUNT, 'setup.defaultPlayer', t);
  return { teams, players, firstDealerId: getItemAt(players, 0).participantId, settings };
}

/** Nothing is stored until the setup is saved. */
export function NewProfileScreen({ navigation, route }: ScreenProps<'NewProfile'>): ReactNode {
  const { boardType, name } = route.params;
  const { t } = useTranslator();
  const { settings } = useAppSettings();
  const { addProfile } = useProfileActions();
  const saveWrite = useSave();
  const submitOnce = useSingleSubmit();
  const [initialSetup] = useState(() => createDefaultSetup(boardType, settings.defaultRounding, t));
  const [profileId, setProfileId] = useState<string | null>(null);

  // Navigating in an effect lets the form lift its unsaved-changes guard first.
  useEffect(() => {
    if (profileId !== null) navigation.replace('Board', { profileId, name });
  }, [navigation, profileId, name]);

  return (
    <SetupForm
      boardType={boardType}
      profileName={name}
      initialSetup={initialSetup}
      hasEntries={false}
      isSaved={profileId !== null}
      onSubmit={(setup) =>
        submitOnce(() => saveWrite(() => addProfile({ boardType, name, setup }).then(setProfileId)))
      }
    />
  );
}
