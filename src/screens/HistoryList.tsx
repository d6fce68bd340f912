import type { ReactElement, ReactNode } from 'react';
import { getBoardDefinition } from '../boards/registry';
import { ScreenList } from '../components/Screen';
import { StatusMessage } from '../components/StatusMessage';
import type { BoardType, GameRecord } from '../domain/entities';
import { listHistoryItems } from '../domain/history';
import { HistoryItem } from '../listitems/HistoryItem';
import { useTranslator } from '../translations/translator';

interface HistoryListProps {
  record: GameRecord;
  boardType: BoardType;
  header?: ReactElement;
  /** Without it the list is read-only. */
  onUndo?: (groupId: string, entrySummary: string) => void;
}

/** A game's history items, newest first. */
export function HistoryList({ record, boardType, header, onUndo }: HistoryListProps): ReactNode {
  const { t } = useTranslator();
  const definition = getBoardDefinition(boardType);
  return (
    <ScreenList
      data={listHistoryItems(record, boardType).reverse()}
      keyExtractor={({ id }) => id}
      windowSize={5}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <StatusMessage
          icon="history"
          title={t('board.noEntries')}
          message={t('history.emptyHint')}
        />
      }
      renderItem={({ item }) => {
        const description = definition.describeEntry(item, record, t);
        return (
          <HistoryItem
            description={description}
            createdAt={item.createdAt}
            onUndo={onUndo && (() => onUndo(item.id, description.summary))}
          />
        );
      }}
    />
  );
}
