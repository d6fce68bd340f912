import { get, useController, useFormContext, useFormState } from 'react-hook-form';
import type { BoardSettings } from '../../domain/entities';
import type { ParticipantSetup, ProfileSetup } from '../../domain/setup';
import { createId } from '../../stores/commandContext';
import { useTranslator, type Translate } from '../../translations/translator';

type DefaultNameKey = 'setup.defaultTeam' | 'setup.defaultPlayer';

/** Appends participants with the first free default names until there are `count`. */
export function fillParticipants(
  participants: ParticipantSetup[],
  count: number,
  nameKey: DefaultNameKey,
  t: Translate,
): ParticipantSetup[] {
  const filled = participants.slice(0, count);
  for (let number = filled.length + 1; filled.length < count; number++) {
    const name = t(nameKey, { number });
    if (!filled.some((participant) => participant.name === name))
      filled.push({ participantId: createId(), name });
  }
  return filled;
}

interface SetupForm<Settings> extends ProfileSetup<Settings> {
  setParticipants: (list: 'teams' | 'players', participants: ParticipantSetup[]) => void;
  setFirstDealerId: (participantId: string) => void;
  updateSettings: (fields: Partial<Settings>) => void;
  resizeLineup: (teamCount: number, playersPerTeam: number) => void;
  /** `path` is a field path such as "players.0.name" or "settings.target". */
  hasError: (path: string) => boolean;
}

/** The enclosing setup form. `Settings` must be the settings type of its board type. */
export function useSetupForm<Settings = BoardSettings>(): SetupForm<Settings> {
  const { t } = useTranslator();
  const { control, getValues } = useFormContext<ProfileSetup>();
  const { errors, defaultValues } = useFormState({ control });
  const teams = useController({ control, name: 'teams' }).field;
  const players = useController({ control, name: 'players' }).field;
  const firstDealerId = useController({ control, name: 'firstDealerId' }).field;
  const settings = useController({ control, name: 'settings' }).field;

  /** Growing brings back saved participants first, so that shrinking and growing changes nothing. */
  function resizeList(name: 'teams' | 'players', count: number): ParticipantSetup[] {
    const current = getValues(name);
    const removed = (defaultValues as ProfileSetup)[name].filter(
      (saved) => !current.some(({ participantId }) => participantId === saved.participantId),
    );
    return fillParticipants(
      [...current, ...removed],
      count,
      name === 'teams' ? 'setup.defaultTeam' : 'setup.defaultPlayer',
      t,
    );
  }

  return {
    teams: teams.value,
    players: players.value,
    firstDealerId: firstDealerId.value,
    settings: settings.value as Settings,
    setParticipants: (list, participants) => ({ teams, players })[list].onChange(participants),
    setFirstDealerId: firstDealerId.onChange,
    updateSettings: (fields) => settings.onChange({ ...getValues('settings'), ...fields }),
    resizeLineup: (teamCount, playersPerTeam) => {
      teams.onChange(resizeList('teams', teamCount));
      players.onChange(resizeList('players', teamCount * playersPerTeam));
    },
    hasError: (path) => get(errors, path) !== undefined,
  };
}
