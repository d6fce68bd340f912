import type { ReactNode } from 'react';
import { Button } from '../components/Button';
import { Key, NumberKeypad, type FunctionKey } from '../components/NumberKeypad';
import { Grid } from '../components/Stack';
import { FIXED_LAYOUT_FONT_SCALE_LIMIT, FontScaleLimitContext, Text } from '../components/Text';
import { useAnnouncement } from '../components/useAnnouncement';
import { Dialog, type DialogProps } from './Dialog';
import type { DialogAction } from './dialogContext';
import type { PointsForm } from './usePointsForm';

interface KeypadModalProps extends Pick<DialogProps, 'title' | 'headerAction'> {
  form: PointsForm;
  /** The number fields. */
  children: ReactNode;
  /** Shown below the fields unless there is an error or a `warning`. */
  hint: string;
  warning?: string;
  /** Controls between the fields and the keypad. */
  controls?: ReactNode;
  cornerKey?: FunctionKey;
  extraKeys?: FunctionKey[];
  saveLabel: string;
  /** Null while the input is incomplete. */
  onSave: DialogAction | null;
}

export function KeypadModal({
  form,
  children,
  hint,
  warning,
  controls,
  cornerKey,
  extraKeys = [],
  saveLabel,
  onSave,
  ...dialogProps
}: KeypadModalProps): ReactNode {
  const { errorMessage } = form;
  const problem = errorMessage ?? warning;
  useAnnouncement(problem);
  const problemColor = errorMessage === undefined ? 'warning' : 'danger';
  return (
    <FontScaleLimitContext value={FIXED_LAYOUT_FONT_SCALE_LIMIT}>
      <Dialog
        {...dialogProps}
        dismissal="explicit"
        keypad={
          <NumberKeypad
            onDigit={form.typeDigit}
            onDelete={form.deleteDigit}
            cornerKey={cornerKey}
          />
        }
        footer={
          <Button
            label={saveLabel}
            disabled={!onSave || errorMessage !== undefined}
            onPress={() => onSave && form.submitForm(onSave)}
          />
        }
      >
        {children}
        <Text
          variant="small"
          align="center"

          weight={problem === undefined ? 'regular' : 'bold'}
          color={problem === undefined ? 'secondaryText' : problemColor}
        >
          {problem ?? hint}
        </Text>
        {controls}
        {extraKeys.length > 0 && (
          <Grid columnCount={extraKeys.length}>
            {extraKeys.map((key) => (
              <Key key={key.label} variant="function" {...key} />
            ))}
          </Grid>
        )}
      </Dialog>
    </FontScaleLimitContext>
  );
}
