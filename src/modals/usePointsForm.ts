import { useMemo } from 'react';
import { useController, useForm } from 'react-hook-form';
import { getItemAt } from '../domain/arrays';
import { formatPoints } from '../translations/translator';
import { useDialogSubmit, type DialogAction } from './dialogContext';

/** One digit more than the largest allowed value, so that a surplus digit is reported. */
const MAX_DIGIT_COUNT = 5;
const MATCH_TEXT = 'match';

/** Null is an empty field. */
export type FieldPoints = number | null;

interface PointsFormOptions {
  initialValues: (FieldPoints | 'match')[];
  /** Returns the message for invalid input. */
  validatePoints: (points: FieldPoints[]) => string | undefined;
}

export interface PointsForm {
  /** A match field has null points. */
  points: FieldPoints[];
  isMatch: boolean;
  errorMessage: string | undefined;
  focusIndex: number;
  /** The field's content as typed, or null when it is empty. */
  getText: (fieldIndex: number) => string | null;
  focusField: (fieldIndex: number) => void;
  /** Sets and focuses a field. The next digit replaces its value. */
  setField: (fieldIndex: number, value: FieldPoints | 'match') => void;
  typeDigit: (digit: number) => void;
  deleteDigit: () => void;
  toggleSign: () => void;
  /** Runs `action` once if the input is valid, and closes the dialog if it succeeds. */
  submitForm: (action: DialogAction) => Promise<void>;
}

function parseFieldText(text: string): FieldPoints {
  // Adding 0 turns the negative zero of "-0" into 0.
  return /\d/.test(text) ? Number(text) + 0 : null;
}

function appendDigit(text: string, digit: number): string {
  if (text.replace('-', '').length >= MAX_DIGIT_COUNT) return text;
  return text.replace(/^(-?)0$/, '$1') + String(digit);
}

interface KeypadInput {
  texts: string[];
  focusIndex: number;
  /** Mirrors selected text: the first digit after focusing replaces the value. */
  isSelected: boolean;
}

type KeypadActions = Pick<
  PointsForm,
  'focusField' | 'setField' | 'typeDigit' | 'deleteDigit' | 'toggleSign'
>;

function createKeypadActions(
  getInput: () => KeypadInput,
  setInput: (input: KeypadInput) => void,
): KeypadActions {
  function setText(focusIndex: number, text: string, isSelected: boolean): void {
    const texts = getInput().texts.map((other, index) => (index === focusIndex ? text : other));
    setInput({ texts, focusIndex, isSelected });
  }

  function editFocusedText(editText: (text: string, isSelected: boolean) => string): void {
    const { texts, focusIndex, isSelected } = getInput();
    setText(focusIndex, editText(getItemAt(texts, focusIndex), isSelected), false);
  }

  return {
    focusField: (focusIndex) => setInput({ ...getInput(), focusIndex, isSelected: true }),
    setField: (fieldIndex, value) => setText(fieldIndex, String(value ?? ''), true),
    typeDigit: (digit) =>
      editFocusedText((text, isSelected) => appendDigit(isSelected ? '' : text, digit)),
    deleteDigit: () => editFocusedText((text) => (text === MATCH_TEXT ? '' : text.slice(0, -1))),
    toggleSign: () =>
      editFocusedText((text) => (text.startsWith('-') ? text.slice(1) : `-${text}`)),
  };
}

/** The state of a dialog's number fields, edited through the app's keypad. */
export function usePointsForm({ initialValues, validatePoints }: PointsFormOptions): PointsForm {
  const submitAction = useDialogSubmit();
  const initialTexts = initialValues.map((value) => String(value ?? ''));
  const { control, getValues, handleSubmit } = useForm<{ input: KeypadInput }>({
    mode: 'onChange',
    defaultValues: { input: { texts: initialTexts, focusIndex: 0, isSelected: true } },
  });
  const { field, fieldState } = useController({
    control,
    name: 'input',
    rules: { validate: ({ texts }) => validatePoints(texts.map(parseFieldText)) },
  });
  const {
    value: { texts, focusIndex },
    onChange,
  } = field;
  // Stable actions let the digit keys skip rendering on every tap.
  const actions = useMemo(
    () => createKeypadActions(() => getValues('input'), onChange),
    [getValues, onChange],
  );

  return {
    ...actions,
    points: texts.map(parseFieldText),
    isMatch: texts.includes(MATCH_TEXT),
    errorMessage: fieldState.error?.message,
    focusIndex,
    getText: (fieldIndex) => formatPoints(getItemAt(texts, fieldIndex)) || null,
    submitForm: (action) => handleSubmit(() => submitAction(action))(),
  };
}
