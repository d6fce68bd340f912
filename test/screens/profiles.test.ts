import { screen } from '@testing-library/react-native';
import { addRound } from '../domain/helpers';
import { saveProfileFixture } from '../support/fixtures';
import { createInMemoryRepository } from '../support/inMemoryRepository';
import {
  getButton,
  getDealerName,
  getDialogTitle,
  getLastEntry,
  listAnnouncements,
  listInputValues,
  listLabels,
  listTotals,
  queryButton,
} from '../support/queries';
import { renderApp, renderBoard, renderProfile } from '../support/renderApp';

const listProfileNames = () =>
  listLabels(/^Options for /).map((label) => label.replace('Options for ', ''));

async function renderList(options = {}) {
  const app = await renderProfile('schieber', options);
  await app.press('Schieber');
  return app;
}

async function renderTwoProfiles() {
  const repository = createInMemoryRepository();
  await saveProfileFixture(repository, 'schieber', { name: 'Older' });
  await saveProfileFixture(repository, 'schieber', { name: 'Newer' });
  return renderApp(repository);
}

describe('Home', () => {
  it('has five tiles and no Continue card on a fresh install', async () => {
    await renderApp();

    expect(listLabels(/./)).toEqual([
      'Settings',
      ...['Schieber', 'Coiffeur', 'Molotow', 'Differenzler', 'Points'],
    ]);
  });

  it('continues the profile that was opened last, with its current totals', async () => {
    const app = await renderTwoProfiles();

    await app.press('Schieber', /^Older, /, 'Add 50 for Löwen', 'Back', 'Back');

    expect(listLabels(/^Continue, /)).toEqual(['Continue, Older · Schieber, Bären 0, Löwen 50']);
    expect(screen.getByText('2 profiles')).toBeOnTheScreen();
  });
});

describe('profile list', () => {
  it('sorts by last use and shows the date and the totals', async () => {
    const app = await renderTwoProfiles();
    await app.press('Schieber');
    expect(listProfileNames()).toEqual(['Newer', 'Older']);

    await app.press(/^Older, /, 'Back');

    expect(listProfileNames()).toEqual(['Older', 'Newer']);
    expect(getButton('Older, Today, 20:00, Bären 0, Löwen 0')).toBeOnTheScreen();
  });

  it('renames a profile and trims the name', async () => {
    const app = await renderList();
    await app.press('Options for Friday', 'Rename');

    await app.enterText('Profile name', ' Sunday ');
    await app.press('Save');

    expect(listProfileNames()).toEqual(['Sunday']);
  });

  it('keeps the old name when a rename is cancelled', async () => {
    const app = await renderList();
    await app.press('Options for Friday', 'Rename');

    await app.enterText('Profile name', 'Sunday');
    await app.press('Close');

    expect(listProfileNames()).toEqual(['Friday']);
  });

  it('duplicates the settings and names under a free name, without scores', async () => {
    const app = await renderList({ settings: { target: 1000 }, commands: [addRound(0, 100)] });

    await app.press('Options for Friday', 'Duplicate');
    expect(listInputValues(/^Profile name$/)).toEqual(['Friday (2)']);
    await app.press('Save', /^Friday \(2\), /);

    expect(screen.getByText('Schieber · target 1000')).toBeOnTheScreen();
    expect(listTotals()).toEqual([0, 0]);
    expect(getDealerName()).toBe('Anna');
  });

  it('deletes a profile only after the confirmation', async () => {
    const app = await renderList();
    await app.press('Options for Friday', 'Delete');
    expect(getDialogTitle()).toBe('Delete “Friday”?');
    await app.press('Cancel');
    expect(listProfileNames()).toEqual(['Friday']);

    await app.press('Options for Friday', 'Delete', 'Delete');

    expect(screen.getByText('No profiles yet – create one')).toBeOnTheScreen();
  });

  it('removes the Continue card of a deleted profile', async () => {
    const app = await renderList();

    await app.press('Options for Friday', 'Delete', 'Delete', 'Back');

    expect(getButton('Schieber')).toBeOnTheScreen();
    expect(queryButton(/^Continue, /)).toBeNull();
  });
});

describe('profile name', () => {
  it.each([
    [' zürich ', 'This board already has a profile with that name'],
    ['  ', 'Enter 1 to 30 characters'],
    ['x'.repeat(31), 'Enter 1 to 30 characters'],
  ])('refuses "%s"', async (name, expectedMessage) => {
    const app = await renderList({ name: 'Zürich' });
    await app.press('New profile');

    await app.enterText('Profile name', name);
    await app.press('Next');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it.each([
    ['the name of a profile on another board', 'Zürich'],
    ['30 emoji', '🎲'.repeat(30)],
  ])('accepts %s', async (_, name) => {
    const app = await renderProfile('schieber', { name: 'Zürich' });
    await app.press('Points', 'New profile');

    await app.enterText('Profile name', name);
    await app.press('Next');

    expect(screen.getByText('Points setup')).toBeOnTheScreen();
  });
});

describe.each([`O'Neil "Jo"`, '%{name} %{points}', '{{name}}', '$& $1', '🃏👩‍👧', 'שלום مرحبا'])(
  'the name %s',
  (name) => {
    it('is shown as typed on the board and in the profile list', async () => {
      const app = await renderBoard('schieber', { name, teamNames: [name, 'Löwen'] });

      await app.press(`Add 20 for ${name}`);
      expect(getLastEntry()).toBe(`Meld · ${name} +20`);
      expect(listAnnouncements()).toEqual([`Saved: Meld · ${name} +20`]);
      await app.press('Back', 'Schieber', `Options for ${name}`, 'Delete');

      expect(getDialogTitle()).toBe(`Delete “${name}”?`);
    });
  },
);
