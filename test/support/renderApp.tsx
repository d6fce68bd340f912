import { LANDSCAPE_SIZE, PORTRAIT_SIZE, setWindowSize } from './appEnvironment';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { App } from '../../App';
import { createFakeServices } from './fakeServices';
import { saveProfileFixture } from './fixtures';
import { createInMemoryRepository } from './inMemoryRepository';
import { getButton, getRadioGroup } from './queries';

/** Runs `action`, then the promises, effects and immediate timers that follow from it. */
async function runAndFlush(action: () => unknown, durationMs = 0): Promise<void> {
  await act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(durationMs);
  });
}

function createDriver(repository) {
  const { services, device } = createFakeServices(repository);

  /** Repeated presses arrive before the first one's write is committed. */
  async function pressElement(element, repeatCount = 1): Promise<void> {
    expect(element).toBeEnabled();
    driver.pressCount += repeatCount;
    await runAndFlush(() => {
      for (let index = 0; index < repeatCount; index++) fireEvent.press(element);
    });
  }

  const driver = {
    repository,
    services,
    device,
    pressCount: 0,

    async launch() {
      render(<App services={services} />);
      await runAndFlush(() => undefined);
    },
    /** Discards all in-memory state, and launches on the same repository and settings. */
    async restart() {
      screen.unmount();
      await driver.launch();
    },
    continueLastBoard: () => driver.press(/^Continue, /),
    async restartOnBoard() {
      await driver.restart();
      await driver.continueLastBoard();
    },
    advanceTime: (durationMs: number) => runAndFlush(() => undefined, durationMs),
    rotateDevice: () => runAndFlush(() => setWindowSize(LANDSCAPE_SIZE)),
    pressBackButton: () => runAndFlush(() => [...device.backButtonListeners].at(-1)()),

    /** Presses the buttons with these names, one after another. */
    async press(...names) {
      for (const name of names) await pressElement(getButton(name));
    },
    pressTwice: (name) => pressElement(getButton(name), 2),
    pressTestId: (testId: string) => pressElement(screen.getByTestId(testId)),
    pressMenuItem: (name: string) => driver.press('Menu', name),
    choose(name, groupLabel?: string) {
      const scope = groupLabel ? within(getRadioGroup(groupLabel)) : screen;
      return pressElement(scope.getByRole('radio', { name }));
    },
    toggleCheckbox: (name: string) => pressElement(screen.getByRole('checkbox', { name })),
    longPressCell: (rowIndex: number, columnIndex: number) =>
      runAndFlush(() =>
        fireGestureHandler(getByGestureTestId(`long-press-cell-${rowIndex}-${columnIndex}`), [
          { state: State.BEGAN },
          { state: State.ACTIVE },
          { state: State.END },
        ]),
      ),
    moveRow(name: string, actionName: 'moveUp' | 'moveDown') {
      const handle = getButton(`Reorder ${name}`);
      expect(handle.props.accessibilityActions.map((action) => action.name)).toContain(actionName);
      return runAndFlush(() =>
        fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName } }),
      );
    },
    /** Reports the sizes that a virtualised list needs before it renders beyond its first rows. */
    async layOutList() {
      const list = screen.UNSAFE_getAllByType(FlatList).at(-1).findByType('RCTScrollView');
      const layout = { x: 0, y: 0, ...PORTRAIT_SIZE };
      await runAndFlush(() => {
        fireEvent(list, 'layout', { nativeEvent: { layout } });
        fireEvent(list, 'contentSizeChange', layout.width, layout.height);
      });
      for (let batchIndex = 0; batchIndex < 3; batchIndex++) await driver.advanceTime(100);
    },

    enterText(label: string, text: string) {
      const input = screen.getByLabelText(label);
      return runAndFlush(() => fireEvent.changeText(input, text));
    },
    async typeNumber(value: number) {
      for (const digit of String(value)) await driver.pressTestId(`key-${digit}`);
    },
    /** Types `values` into consecutive fields of the round form. */
    async typeRound(values: number[]) {
      for (const [index, value] of values.entries()) {
        if (index > 0) await driver.press('Next');
        await driver.typeNumber(value);
      }
    },
    async announcePoints(values: number[]) {
      for (const value of values) {
        await driver.typeNumber(value);
        await driver.press('Confirm');
      }
    },
    undoLastEntry: () => driver.press(/^Undo /, 'Undo'),
    /** Goes from Home to the setup of a new profile with the proposed name. */
    openNewSetup: (boardName: string) => driver.press(boardName, 'New profile', 'Next'),
  };
  return driver;
}

/** Launches the app on Home. `configureServices` adjusts the mocks before the launch. */
export async function renderApp(repository = createInMemoryRepository(), configureServices?) {
  const driver = createDriver(repository);
  configureServices?.(driver.services);
  await driver.launch();
  return driver;
}

/** Launches the app on Home with one saved profile. */
export async function renderProfile(boardType, options?) {
  const repository = createInMemoryRepository();
  await saveProfileFixture(repository, boardType, options);
  return renderApp(repository);
}

/** Launches the app with one saved profile and opens its board. `pressCount` starts there. */
export async function renderBoard(boardType, options?) {
  const driver = await renderProfile(boardType, options);
  await driver.continueLastBoard();
  driver.pressCount = 0;
  return driver;
}
