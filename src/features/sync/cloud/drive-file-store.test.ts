import { GoogleSignin } from '@react-native-google-signin/google-signin';

import { createDriveFileStore } from '@/features/sync/cloud/drive-file-store';
import { SignedOutError } from '@/features/sync/cloud/signed-out-error';

// The storage library's real Drive client runs here, over a mocked `fetch` and sign-in.
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPreviousSignIn: jest.fn(),
    signInSilently: jest.fn(),
    getTokens: jest.fn(),
    clearCachedAccessToken: jest.fn(),
  },
}));

const signIn = jest.mocked(GoogleSignin);
const fetchMock = jest.fn();

function queueResponse(status: number, body: unknown) {
  fetchMock.mockResolvedValueOnce({
    ok: status === 200,
    status,
    json: async () => body,
    text: async () => body,
  });
}

beforeEach(() => {
  // The Drive client never clears its request timeout.
  jest.useFakeTimers();
  jest.resetAllMocks();
  globalThis.fetch = fetchMock;
  signIn.hasPreviousSignIn.mockReturnValue(true);
  signIn.signInSilently.mockResolvedValue({ type: 'success' });
  signIn.getTokens
    .mockResolvedValueOnce({ accessToken: 'first', idToken: '' })
    .mockResolvedValue({ accessToken: 'second', idToken: '' });
});

it('creates a file in appDataFolder', async () => {
  queueResponse(200, { files: [] });
  queueResponse(200, { id: 'file-id' });

  await createDriveFileStore().writeFile('a.json', '{}');

  expect(fetchMock.mock.lastCall[1].body).toContain(
    '{"name":"a.json","parents":["appDataFolder"]}',
  );
});

it.each([
  ['listFiles', ['a.json']],
  ['readFile', 'content'],
] as const)('repeats %s with a new token after a 401', async (methodName, expected) => {
  queueResponse(401, { error: { status: 'UNAUTHENTICATED' } });
  queueResponse(200, { files: [{ id: 'file-id', name: 'a.json' }] });
  queueResponse(200, 'content');

  expect(await createDriveFileStore()[methodName]('a.json')).toEqual(expected);
  expect(signIn.clearCachedAccessToken).toHaveBeenCalledWith('first');
  expect(fetchMock.mock.lastCall[1].headers.Authorization).toBe('Bearer second');
});

it('does not repeat a request that was refused for another reason', async () => {
  queueResponse(403, { error: { message: 'Quota exceeded' } });

  await expect(createDriveFileStore().listFiles()).rejects.toThrow('Quota exceeded');
  expect(fetchMock).toHaveBeenCalledTimes(1);
});

it('throws SignedOutError before the first sign-in', async () => {
  signIn.hasPreviousSignIn.mockReturnValue(false);

  await expect(createDriveFileStore().listFiles()).rejects.toThrow(SignedOutError);
});

it('throws SignedOutError once access was revoked', async () => {
  signIn.signInSilently.mockResolvedValue({ type: 'noSavedCredentialFound', data: null });

  await expect(createDriveFileStore().listFiles()).rejects.toThrow(SignedOutError);
});
