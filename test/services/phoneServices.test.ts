import { getDocumentAsync } from 'expo-document-picker';
import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';
import { BackHandler, Platform, Share } from 'react-native';
import { NewerDatabaseError } from '../../src/data/errors';
import { phoneServices } from '../../src/services/phoneServices';
import { openTestConnection } from '../support/sqliteConnection';

const mockContentByUri = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function (...segments) {
    const uri = segments.join('/');
    return {
      uri,
      size: mockContentByUri.get(uri)?.length ?? 0,
      create: ({ overwrite = false } = {}) => {
        if (mockContentByUri.has(uri) && !overwrite) throw new Error(`${uri} already exists`);
        mockContentByUri.set(uri, '');
      },
      write: (content) => mockContentByUri.set(uri, content),
      text: async () => mockContentByUri.get(uri),
    };
  },
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockContentByUri.clear();
});

describe('openRepository', () => {
  function mockNextDatabase(userVersion) {
    const { connection, database } = openTestConnection();
    database.exec(`PRAGMA user_version = ${userVersion}`);
    const closeAsync = jest.fn(async () => database.close());
    jest.mocked(openDatabaseAsync).mockResolvedValueOnce({ ...connection, closeAsync });
    return closeAsync;
  }

  it('opens strichli.db with an empty schema', async () => {
    mockNextDatabase(0);

    const repository = await phoneServices.openRepository();

    expect(openDatabaseAsync).toHaveBeenCalledWith('strichli.db');
    expect(await repository.listProfiles()).toEqual([]);
  });

  it('closes the connection when the database cannot be prepared', async () => {
    const closeAsync = mockNextDatabase(999);

    await expect(phoneServices.openRepository()).rejects.toThrow(NewerDatabaseError);

    expect(closeAsync).toHaveBeenCalledTimes(1);
  });

  it('rejects with the original error when closing also fails', async () => {
    mockNextDatabase(999).mockRejectedValueOnce(new Error('close failed'));

    await expect(phoneServices.openRepository()).rejects.toThrow(NewerDatabaseError);
  });

  it('opens the database on a retry after a failure', async () => {
    jest.mocked(openDatabaseAsync).mockRejectedValueOnce(new Error('disk I/O error'));
    mockNextDatabase(0);
    await expect(phoneServices.openRepository()).rejects.toThrow('disk I/O error');

    const repository = await phoneServices.openRepository();

    expect(await repository.listProfiles()).toEqual([]);
  });
});

describe('playHapticTick', () => {
  it("uses the platform's call that needs no permission", () => {
    phoneServices.playHapticTick();

    expect({
      impact: jest.mocked(impactAsync).mock.calls,
      android: jest.mocked(performAndroidHapticsAsync).mock.calls,
    }).toEqual(
      Platform.select({
        ios: { impact: [['light']], android: [] },
        android: { impact: [], android: [['context-click']] },
      }),
    );
  });
});

describe('keepScreenAwake', () => {
  it('deactivates the tag that it activated', () => {
    const release = phoneServices.keepScreenAwake();
    const [[tag]] = jest.mocked(activateKeepAwakeAsync).mock.calls;

    release();

    expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([[tag]]);
  });

  it('activates a distinct tag for each caller', () => {
    phoneServices.keepScreenAwake();
    phoneServices.keepScreenAwake();

    expect(new Set(jest.mocked(activateKeepAwakeAsync).mock.calls.flat()).size).toBe(2);
  });
});

describe('interceptBackButton', () => {
  const remove = jest.fn();
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });

  it('calls the listener and consumes the event', () => {
    const listener = jest.fn();
    phoneServices.interceptBackButton(listener);
    const [[, handleBackPress]] = addEventListener.mock.calls;

    const isConsumed = handleBackPress();

    expect(listener).toHaveBeenCalledTimes(1);
    expect(isConsumed).toBe(true);
  });

  it('removes the subscription when released', () => {
    const release = phoneServices.interceptBackButton(jest.fn());

    release();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});

describe('shareText', () => {
  it('passes the text as the message', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await phoneServices.shareText('Bären 2510');

    expect(share).toHaveBeenCalledWith({ message: 'Bären 2510' });
  });
});

describe('shareJsonFile', () => {
  it('shares the cached file as JSON', async () => {
    await phoneServices.shareJsonFile('backup.json', '{}');

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/backup.json', {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  });

  it('overwrites an earlier export with the same fileName', async () => {
    await phoneServices.shareJsonFile('backup.json', '{"version":1}');

    await phoneServices.shareJsonFile('backup.json', '{}');

    expect(mockContentByUri.get('file:///cache/backup.json')).toBe('{}');
  });
});

describe('pickFile', () => {
  beforeEach(() => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  });

  it('resolves to null when the picker is cancelled', async () => {
    expect(await phoneServices.pickFile()).toBeNull();
  });

  it('accepts every MIME type', async () => {
    await phoneServices.pickFile();

    expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
  });

  it('copies the file to the cache on iOS only', async () => {
    await phoneServices.pickFile();

    const [[options]] = jest.mocked(getDocumentAsync).mock.calls;
    expect(options.copyToCacheDirectory).toBe(Platform.select({ ios: true, android: false }));
  });

  it('returns the size and the text of the picked file', async () => {
    const uri = 'content://downloads/7';
    mockContentByUri.set(uri, '{"version":1}');
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [{ uri }] });

    const file = await phoneServices.pickFile();

    expect(file.byteCount).toBe(13);
    expect(await file.readText()).toBe('{"version":1}');
  });
});
