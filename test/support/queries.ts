import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';

function getTextContent(node): string {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

/** `getByRole` skips containers such as dialogs, which are not themselves accessible elements. */
function listContainers(role: string) {
  return screen.root.findAll(
    (node) =>
      typeof node.type === 'string' && node.props.role === role && !isHiddenFromAccessibility(node),
  );
}

export const getButton = (name) => screen.getByRole('button', { name });

export const queryButton = (name) => screen.queryByRole('button', { name });

export const getRadioGroup = (label: string) =>
  listContainers('radiogroup').find(({ props }) => props['aria-label'] === label);

export const getTextByTestId = (testId: string) => getTextContent(screen.getByTestId(testId));

export const getDealerName = () => getTextByTestId('dealer-name');

export const getLastEntry = () => getTextByTestId('last-entry');

/** Returns the title of the top dialog, or null when none is open. */
export const getDialogTitle = () => listContainers('dialog')[0]?.props['aria-label'] ?? null;

/** Returns the numbers with the test ids `${prefix}-0`, `${prefix}-1`, …; null for an empty one. */
export function listNumbers(prefix: string): (number | null)[] {
  return screen
    .getAllByTestId(new RegExp(`^${prefix}-\\d$`))
    .map((element) => getTextContent(element).replace('−', '-'))
    .map((text) => (text === '–' ? null : Number(text)));
}

export const listTotals = () => listNumbers('total');

export const listFieldPoints = () => listNumbers('points-field');

export const listLabels = (pattern: RegExp): string[] =>
  screen
    .queryAllByLabelText(pattern)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);

export const listInputValues = (labelPattern: RegExp): string[] =>
  screen.getAllByLabelText(labelPattern).map(({ props }) => props.value);

/** Returns the texts of the top screen or dialog in reading order, joined by " | ". */
export const getVisibleText = () => screen.getAllByText(/\S/).map(getTextContent).join(' | ');

export const listAnnouncements = (): string[] =>
  jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.map(([message]) => message);

/** Returns every text, label, hint, value and announcement, those of covered screens included. */
export function listExposedStrings(): string[] {
  const strings = screen.root
    .findAll((node) => typeof node.type === 'string')
    .flatMap(({ props, children }) => [
      ...children,
      props['aria-label'],
      props.accessibilityLabel,
      props.accessibilityHint,
      props.accessibilityValue?.text,
      props.value,
    ])
    .filter((value) => typeof value === 'string');
  return [...strings, ...listAnnouncements()];
}

export function isRotated(testId: 'board-rotation' | 'dialog-rotation'): boolean {
  const view = screen.getAllByTestId(testId, { includeHiddenElements: true }).at(-1);
  const { transform = [] } = StyleSheet.flatten(view.props.style);
  return transform.some(({ rotate }) => rotate === '180deg');
}
