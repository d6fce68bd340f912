import type { Entry, GameRecord } from '../../domain/entities';
import { getGameType } from '../../domain/rules/coiffeur';
import type { CoiffeurSettings, GameType } from '../../domain/rules/coiffeurSettings';
import type { EntryDescription } from '../../listitems/HistoryItem';
import type { Translate } from '../../translations/translator';
import { describeProduct, describeSingleEntry } from '../common/descriptions';

export function getGameTypeName(
  { id, custom, name }: Pick<GameType, 'id' | 'custom' | 'name'>,
  t: Translate,
): string {
  return custom ? name : t(`coiffeur.types.${id}.name`);
}

export function describeCell(
  entry: Entry,
  record: GameRecord<CoiffeurSettings>,
  t: Translate,
): EntryDescription {
  const title = getGameTypeName(getGameType(record.game.settings, entry.gameTypeId), t);
  return describeSingleEntry(title, entry, record, describeProduct(entry, t));
}
