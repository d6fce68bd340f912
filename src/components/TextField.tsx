import { useContext, useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { parseInteger } from '../domain/integers';
import { fontFamilies, MIN_TARGET_SIZE, radii, spacing } from '../theme';
import { ColorDot } from './ColorDot';
import { Column } from './Stack';
import { FontScaleLimitContext, Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { createStylesHook, useTheme } from './useTheme';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  /** Marks the field when its error message is shown elsewhere. */
  isInvalid?: boolean;
  /** Shows the colour of that column before the text. */
  columnIndex?: number;
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <Text variant="small" weight="semibold" color="danger" role="alert">
      {message}
    </Text>
  );
}

export function TextField({
  label,
  error,
  isInvalid = error !== undefined,
  columnIndex,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { isDark } = useTheme();
  return (
    <Column gap="xs">
      <View style={styles.frame}>
        <TextInput
          aria-label={label}
          autoCorrect={false}
          autoComplete="off"
          selectTextOnFocus

          returnKeyType="done"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={useContext(FontScaleLimitContext)}
          style={[
            styles.input,
            columnIndex !== undefined && styles.inputWithDot,
            isInvalid && styles.invalidInput,
          ]}
          {...props}
        />
        {columnIndex !== undefined && (
          <View style={styles.dot}>
            <ColorDot columnIndex={columnIndex} />
          </View>
        )}
      </View>
      <FieldError message={error} />
    </Column>
  );
}

interface IntegerFieldProps extends Pick<
  TextFieldProps,
  'label' | 'error' | 'isInvalid' | 'autoFocus'
> {
  /** NaN while the text is not an integer. */
  value: number;
  onChange: (value: number) => void;
}

export function IntegerField({ value, onChange, ...props }: IntegerFieldProps): ReactNode {
  const [typedText, setTypedText] = useState('');
  // The typed text is kept while it means `value`; a value set from outside replaces it.
  const isTypedValue = Object.is(parseInteger(typedText), value) || Number.isNaN(value);
  return (
    <TextField
      inputMode="numeric"
      value={isTypedValue ? typedText : String(value)}
      onChangeText={(text) => {
        setTypedText(text);
        onChange(parseInteger(text));
      }}
      {...props}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { justifyContent: 'center' },
  input: {
    minHeight: MIN_TARGET_SIZE,
    width: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    textAlign: 'left',
  },
  inputWithDot: { paddingLeft: 28 },
  invalidInput: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
  dot: { position: 'absolute', left: 11, pointerEvents: 'none' },
}));
