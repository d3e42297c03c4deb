import './nativeMocks';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import {
  getCrashlytics,
  recordError,
} from '@react-native-firebase/crashlytics';
import { waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { TurboModuleRegistry } from 'react-native';
import { Passkey } from 'react-native-passkey';
import Share from 'react-native-share';
import { createCrashReporter } from '../../../phone/crashReporter';
import { keepScreenAwake } from '../../../phone/keepScreenAwake';
import { createKeychainTokenStore } from '../../../phone/keychainTokenStore';
import { createNetwork } from '../../../phone/network';
import { passkeys } from '../../../phone/passkeys';
import { sharing } from '../../../phone/sharing';

const serverUrl = 'https://work.example.com';

describe('the crash reporter', () => {
  test('does not load Crashlytics when it is not linked', async () => {
    createCrashReporter().recordError(new Error('Failure'));
    await new Promise(resolve => setTimeout(resolve, 0));

    expect(getCrashlytics).not.toHaveBeenCalled();
  });

  test('sends the type and frames of an error, but not its message', async () => {
    jest.spyOn(TurboModuleRegistry, 'get').mockReturnValueOnce({});

    createCrashReporter().recordError(
      new TypeError('Cannot mail ada@example.com'),
    );

    await waitFor(() => expect(recordError).toHaveBeenCalled());
    const { message, stack } = recordError.mock.lastCall[1];
    expect(message).toBe('TypeError');
    expect(stack).toMatch(/^TypeError\n\s+at /);
    expect(stack).not.toContain('ada@example.com');
  });
});

describe('the keychain token store', () => {
  test('keeps a token for its own server only', async () => {
    await createKeychainTokenStore(serverUrl).writeToken('token-1');

    expect(await createKeychainTokenStore(serverUrl).readToken()).toBe(
      'token-1',
    );
    expect(
      await createKeychainTokenStore('https://other.example.com').readToken(),
    ).toBeUndefined();
  });

  test('has no token after deletion', async () => {
    const store = createKeychainTokenStore(serverUrl);
    await store.writeToken('token-1');

    await store.deleteToken();

    expect(await store.readToken()).toBeUndefined();
  });
});

describe('the network service', () => {
  test('probes our own server', () => {
    createNetwork(serverUrl);

    expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe(
      `${serverUrl}/health`,
    );
  });

  test.each([
    [null, true],
    [false, false],
  ])('reports isConnected %s as %s', (isConnected, expected) => {
    const listener = jest.fn();
    createNetwork(serverUrl).subscribe(listener);

    NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

    expect(listener).toHaveBeenLastCalledWith(expected);
  });
});

describe('a passkey prompt', () => {
  test('resolves to undefined when cancelled', async () => {
    Passkey.get.mockRejectedValue({ error: 'UserCancelled' });

    expect(await passkeys.getAssertion({})).toBeUndefined();
  });

  test('rejects with an Error for any other failure', async () => {
    Passkey.create.mockRejectedValue({ error: 'BadConfiguration' });

    await expect(passkeys.createCredential({})).rejects.toThrow(
      'BadConfiguration',
    );
  });
});

test('a dismissed share sheet is reported as cancelled', async () => {
  Share.open.mockResolvedValueOnce({ success: false, dismissedAction: true });

  expect(await sharing.shareLink({ title: 'Book', url: serverUrl })).toBe(
    'cancelled',
  );
});

test('copied text goes to the clipboard', async () => {
  await sharing.copyText('CODE');

  expect(Clipboard.setString).toHaveBeenCalledWith('CODE');
});

test('releasing the screen deactivates the tag that was activated', async () => {
  const releaseScreen = keepScreenAwake();

  releaseScreen();

  await waitFor(() =>
    expect(deactivateKeepAwake.mock.calls).toEqual(
      activateKeepAwakeAsync.mock.calls,
    ),
  );
});
