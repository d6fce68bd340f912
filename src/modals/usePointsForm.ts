import { useState } from 'react';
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

/** The state of a dialog's number fields, edited through the app's keypad. */
export function usePointsForm({ initialValues, validatePoints }: PointsFormOptions): PointsForm {
  const submitAction = useDialogSubmit();
  const { control, getValues, handleSubmit } = useForm({
    mode: 'onChange',
    defaultValues: { texts: initialValues.map((value) => String(value ?? '')) },
  });
  const { field, fieldState } = useController({
    control,
    name: 'texts',
    rules: { validate: (texts) => validatePoints(texts.map(parseFieldText)) },
  });
  // isSelected mirrors selected text: the first digit after focusing replaces the value.
  const [focus, setFocus] = useState({ index: 0, isSelected: true });

  function editField(index: number, editText: (text: string) => string, isSelected = false): void {
    field.onChange(
      getValues('texts').map((text, textIndex) => (textIndex === index ? editText(text) : text)),
    );
    setFocus({ index, isSelected });
  }

  return {
    points: field.value.map(parseFieldText),
    isMatch: field.value.includes(MATCH_TEXT),
    errorMessage: fieldState.error?.message,
    focusIndex: focus.index,
    getText: (fieldIndex) => {
      const text = getItemAt(field.value, fieldIndex);
      return text === '' ? null : formatPoints(text);
    },
    focusField: (index) => setFocus({ index, isSelected: true }),
    setField: (index, value) => editField(index, () => String(value ?? ''), true),
    typeDigit: (digit) =>
      editField(focus.index, (text) => appendDigit(focus.isSelected ? '' : text, digit)),
    deleteDigit: () =>
      editField(focus.index, (text) => (text === MATCH_TEXT ? '' : text.slice(0, -1))),
    toggleSign: () =>
      editField(focus.index, (text) => (text.startsWith('-') ? text.slice(1) : `-${text}`)),
    submitForm: (action) => handleSubmit(() => submitAction(action))(),
  };
}
