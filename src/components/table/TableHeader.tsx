import type { ReactNode } from 'react';
import { abbreviateName } from '../../domain/names';
import { spacing } from '../../theme';
import { useTranslator } from '../../translations/translator';
import { FittedNumber, getLongestLength } from '../FittedNumber';
import { FittedName } from '../FittedName';
import { Icon } from '../Icon';
import { balanceColumns, Column, Grid, Row } from '../Stack';
import { Text } from '../Text';
import { useWindowLayout } from '../useLayout';
import {
  createStylesHook,
  getParticipantColors,
  useParticipantColors,
  useTheme,
} from '../useTheme';
import { ROW_LABEL_WIDTH } from './TableRow';

const NAME_VARIANTS = {
  phone: { short: 'small', long: 'caption' },
  tablet: { short: 'heading', long: 'small' },
} as const;

export interface Standing {
  name: string;
  total: string;
  isLeader: boolean;
}

interface StandingCellProps extends Standing {
  columnIndex: number;
  reservedLength: number;
  maxFontSize: number;
}

function StandingCell({
  name,
  total,
  isLeader,
  columnIndex,
  reservedLength,
  maxFontSize,
}: StandingCellProps): ReactNode {
  const { t } = useTranslator();
  const styles = useStyles();
  const { isTablet } = useWindowLayout();
  const colors = useParticipantColors(columnIndex);
  const nameVariant =
    NAME_VARIANTS[isTablet ? 'tablet' : 'phone'][name.length > 8 ? 'long' : 'short'];
  const label = [name, total, ...(isLeader ? [t('board.leader')] : [])].join(', ');
  return (
    <Column
      accessible
      role="group"
      aria-label={label}
      style={[styles.standing, isLeader && styles.leader]}
    >
      <Column align="center" style={[styles.band, { backgroundColor: colors.fill }]}>
        {isLeader && <Icon name="crown" size={12} color="onFill" />}
      </Column>
      <Column style={styles.name}>
        <FittedName
          name={name}
          variant={nameVariant}
          weight="semibold"
          style={{ color: colors.text }}
        />
      </Column>
      <FittedNumber
        testID={`total-${columnIndex}`}
        text={total}
        reservedLength={reservedLength}
        maxFontSize={maxFontSize}
      />
    </Column>
  );
}

interface TableHeaderProps {
  standings: Standing[];
  /** The columns are too narrow for names and totals, which then move to a grid above them. */
  isDense: boolean;
}

export function TableHeader({ standings, isDense }: TableHeaderProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const { isTablet, isShort } = useWindowLayout();
  const reservedLength = getLongestLength(standings.map(({ total }) => total));
  const phoneFontSize = standings.length > 2 || isShort ? 30 : 52;
  const maxFontSize = isTablet ? 64 : phoneFontSize;
  const cells = standings.map((standing, columnIndex) => (
    <StandingCell
      key={columnIndex}
      {...standing}
      columnIndex={columnIndex}
      reservedLength={reservedLength}
      maxFontSize={isDense ? 24 : maxFontSize}
    />
  ));

  if (!isDense) {
    return (
      <Row align="stretch" style={styles.header}>
        {cells.map((cell, columnIndex) => (
          <Column key={columnIndex} fill>
            {cell}
          </Column>
        ))}
      </Row>
    );
  }
  return (
    <Column gap="xs">
      <Grid columnCount={balanceColumns(cells.length, 4)} gap="xs">
        {cells}
      </Grid>
      <Row aria-hidden>
        {standings.map(({ name }, columnIndex) => (
          <Column
            key={columnIndex}
            fill
            style={{ backgroundColor: getParticipantColors(theme, columnIndex).fill }}
          >
            <Text
              variant="caption"
              weight="bold"
              color="onFill"
              align="center"
              numberOfLines={1}
              style={styles.abbreviation}
            >
              {abbreviateName(name)}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { paddingLeft: ROW_LABEL_WIDTH, borderBottomWidth: 1, borderBottomColor: colors.border },
  standing: { flexGrow: 1, paddingHorizontal: 5, paddingBottom: 2 },
  band: { height: 12, marginHorizontal: -5 },
  leader: { backgroundColor: colors.tint },
  name: { flexGrow: 1, justifyContent: 'center', paddingTop: spacing.xs, marginHorizontal: -4 },
  abbreviation: { paddingVertical: 3 },
}));
