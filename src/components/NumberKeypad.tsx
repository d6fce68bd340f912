import { memo, type ReactNode } from 'react';
import { radii } from '../theme';
import { useTranslator } from '../translations/translator';
import { Icon, type IconName } from './Icon';
import { Column, Grid } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useWindowLayout } from './useLayout';
import { createStylesHook } from './useTheme';

export interface FunctionKey {
  label: string;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
}

interface KeyProps extends FunctionKey {
  variant?: 'digit' | 'function';
  testID?: string;
}

export function Key({ label, icon, variant = 'digit', ...props }: KeyProps): ReactNode {
  const styles = useStyles();
  const { isCompact } = useWindowLayout();
  const isDigit = variant === 'digit';
  return (
    <Touchable label={label} style={[styles.key, !isCompact && styles.tallKey]} {...props}>
      {icon ? (
        <Icon name={icon} size={24} color={isDigit ? 'text' : 'accent'} />
      ) : (
        <Text
          variant={isDigit && label.length === 1 ? 'title' : 'label'}
          color={isDigit ? 'text' : 'accent'}
          align="center"
          numberOfLines={2}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

interface NumberKeypadProps {
  onDigit: (digit: number) => void;
  onDelete: () => void;
  /** The key to the left of 0. */
  cornerKey?: FunctionKey;
}

const DigitKey = memo(function DigitKey({
  digit,
  onDigit,
}: { digit: number } & Pick<NumberKeypadProps, 'onDigit'>) {
  return <Key label={String(digit)} testID={`key-${digit}`} onPress={() => onDigit(digit)} />;
});

export function NumberKeypad({ onDigit, onDelete, cornerKey }: NumberKeypadProps): ReactNode {
  const { t } = useTranslator();
  const renderDigit = (digit: number): ReactNode => (
    <DigitKey key={digit} digit={digit} onDigit={onDigit} />
  );
  return (
    <Grid columnCount={3}>
      {[
        ...[1, 2, 3, 4, 5, 6, 7, 8, 9].map(renderDigit),
        cornerKey ? (
          <Key key="corner" variant="function" {...cornerKey} />
        ) : (
          <Column key="corner" />
        ),
        renderDigit(0),
        <Key key="delete" label={t('keypad.delete')} icon="backspace-outline" onPress={onDelete} />,
      ]}
    </Grid>
  );
}

const useStyles = createStylesHook((colors) => ({
  key: {
    flexGrow: 1,
    alignItems: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.key,
  },
  tallKey: { minHeight: 52 },
}));
