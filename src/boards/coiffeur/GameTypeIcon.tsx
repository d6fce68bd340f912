import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Icon, type IconName } from '../../components/Icon';
import { useTheme } from '../../components/useTheme';
import type { GameTypeId } from '../../domain/rules/coiffeurSettings';
import { suitColors } from '../../theme';

const SIZE = 22;
const PETAL_ANGLES = [0, 60, 120, 180, 240, 300];

function Acorn(): ReactNode {
  return (
    <>
      <Path d="M7 12C7 6 9.5 2.5 12 1.5C14.5 2.5 17 6 17 12z" fill={suitColors.brown} />
      <Path d="M5 11.5h14c0 4-2.5 6.5-6 7V23h-2v-4.5c-3.5-.5-6-3-6-7z" fill={suitColors.green} />
    </>
  );
}

function Rose(): ReactNode {
  return (
    <>
      {PETAL_ANGLES.map((angle) => (
        <Circle
          key={angle}
          cx={12}
          cy={5.5}
          r={4}
          transform={`rotate(${angle} 12 12)`}
          fill={suitColors.yellow}
        />
      ))}
      <Circle cx={12} cy={12} r={3.6} fill={suitColors.red} />
    </>
  );
}

function Shield(): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <Path d="M4 3h16v9c0 5-4 8.5-8 10.5C8 20.5 4 17 4 12z" fill={colors.text} />
      <Path d="M4 3h16v5H4z" fill={suitColors.yellow} />
    </>
  );
}

function Bell(): ReactNode {
  return (
    <>
      <Circle cx={12} cy={3.5} r={2.2} fill={suitColors.green} />
      <Circle cx={12} cy={13.5} r={8.5} fill={suitColors.yellow} />
      <Path d="M3.7 11.7h16.6a8.5 8.5 0 0 1 0 3.6H3.7a8.5 8.5 0 0 1 0-3.6z" fill={suitColors.red} />
    </>
  );
}

/** A component draws a Swiss suit on a 24 × 24 grid; a name refers to the icon font. */
const ICONS: Record<GameTypeId, IconName | (() => ReactNode)> = {
  acorns: Acorn,
  roses: Rose,
  shields: Shield,
  bells: Bell,
  spades: 'cards-spade',
  clubs: 'cards-club',
  diamonds: 'cards-diamond',
  hearts: 'cards-heart',
  obenabe: 'arrow-down-bold',
  undenufe: 'arrow-up-bold',
  slalom: 'swap-vertical-bold',
  guschti: 'arrow-u-up-right-bold',
  mary: 'arrow-u-down-right-bold',
  misere: 'cancel',
  joker1: 'star-four-points',
  joker2: 'star-four-points-outline',
  custom: 'pencil',
};

export function GameTypeIcon({ id }: { id: GameTypeId }): ReactNode {
  const Drawing = ICONS[id];
  if (typeof Drawing === 'string') {
    return (
      <Icon
        name={Drawing}
        size={SIZE}
        color={id === 'diamonds' || id === 'hearts' ? 'danger' : 'text'}
      />
    );
  }
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} viewBox="0 0 24 24">
        <Drawing />
      </Svg>
    </View>
  );
}
