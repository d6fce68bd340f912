import { memo, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useCardStyles } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useWindowLayout } from '../../components/useLayout';
import { createStylesHook } from '../../components/useTheme';
import type { Entry } from '../../domain/entities';
import { findCellEntry } from '../../domain/rules/coiffeur';
import type { CoiffeurSettings, GameType } from '../../domain/rules/coiffeurSettings';
import { radii, spacing } from '../../theme';
import { useTranslator } from '../../translations/translator';
import type { BoardProps } from '../common/boardDefinition';
import { describeProduct } from '../common/descriptions';
import { useBoardCommands } from '../common/useBoardCommands';
import { CellModal } from './CellModal';
import { CoiffeurFooter } from './CoiffeurFooter';
import { getGameTypeName } from './descriptions';
import { GameTypeLabel } from './GameTypeLabel';
import { TeamHeaderRow } from './TeamHeaderRow';
import { GridRow } from './GridRow';

interface CellProps {
  gameType: GameType;
  columnIndex: number;
  teamName: string;
  entry: Entry | undefined;
}

// Unchanged entries keep their identity, so a save renders one cell.
const Cell = memo(function Cell({ gameType, columnIndex, teamName, entry }: CellProps) {
  const { t } = useTranslator();
  const styles = useStyles();
  const { isTablet } = useWindowLayout();
  const { openBoardDialog, openEntryDialog } = useBoardCommands();
  const openDialog = entry ? openBoardDialog : openEntryDialog;
  const position = `${getGameTypeName(gameType, t)}, ${teamName}`;
  const props = {
    testID: `cell-${gameType.order}-${columnIndex}`,
    onPress: () => openDialog(<CellModal gameType={gameType} columnIndex={columnIndex} />),
  };
  if (!entry) {
    return (
      <Touchable label={`${position}, ${t('coiffeur.openCell')}`} style={styles.cell} {...props}>
        <View style={styles.openCell}>
          <Icon name="plus" size={20} color="accent" />
        </View>
      </Touchable>
    );
  }
  const product = describeProduct(entry, t);
  return (
    <Touchable label={`${position}, ${product} = ${entry.value}`} style={styles.cell} {...props}>
      <Text variant={isTablet ? 'title' : 'heading'} isNumeric align="center" numberOfLines={1}>
        {entry.value}
      </Text>
      <Text
        variant="caption"
        align="center"
        weight={entry.isMatch ? 'bold' : 'regular'}
        color={entry.isMatch ? 'warning' : 'secondaryText'}
      >
        {product}
      </Text>
    </Touchable>
  );
});

export function CoiffeurGrid({ board }: BoardProps<CoiffeurSettings>): ReactNode {
  const { t } = useTranslator();
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const teamNames = board.game.columns.map(({ name }) => name);

  function renderRow(gameType: GameType): ReactNode {
    const typeName = getGameTypeName(gameType, t);
    const cells = teamNames.map((teamName, columnIndex) => (
      <Cell
        key={columnIndex}
        gameType={gameType}
        columnIndex={columnIndex}
        teamName={teamName}
        entry={findCellEntry(board, gameType.id, columnIndex)}
      />
    ));
    return (
      <GridRow
        key={gameType.id}
        style={styles.row}
        label={<GameTypeLabel id={gameType.id} name={typeName} factor={gameType.factor} />}
        cells={cells}
      />
    );
  }

  return (
    <Column fill gap="sm">
      <Column fill style={cardStyles.frame}>
        <TeamHeaderRow names={teamNames} />
        <ScrollView persistentScrollbar contentContainerStyle={styles.rows}>
          {board.game.settings.types.map(renderRow)}
        </ScrollView>
      </Column>
      <CoiffeurFooter board={board} />
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  rows: { flexGrow: 1 },
  row: { flexGrow: 1, borderTopWidth: 1, borderTopColor: colors.key },
  cell: { flexGrow: 1, paddingVertical: spacing.xs },
  openCell: {
    flexGrow: 1,
    maxHeight: 52,
    marginHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.openCellBorder,
    borderRadius: radii.field,
  },
}));
