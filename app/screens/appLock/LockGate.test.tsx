import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { CONVERSATION_PATH, createChatApp, sendText } from '@/dev/testing/chatApp';
import { ORG_PATH } from '@/dev/testing/fixtures';
import { advanceTime, pressButton, setAppState, setSwitch } from '@/dev/testing/testApp';
import { startTestSession } from '@/dev/testing/testSession';
import { setPin, updateLockSettings } from '@/src/features/appLock/pin';

const PIN = '135790';

async function enterPin(pin) {
  for (const digit of pin) await pressButton(digit);
  await advanceTime(1000);
}

async function launchLockedApp(link?, settings = {}) {
  const app = createChatApp({ unreadCount: 1 });
  const { store, sessionManager } = await startTestSession(app);
  await store.dispatch(setPin(PIN));
  await store.dispatch(updateLockSettings(settings));
  sessionManager.stop();
  await app.launch(link);
  return app;
}

async function suspendApp(durationMs) {
  await setAppState('background');
  await advanceTime(durationMs);
  await setAppState('active');
}

function isLocked() {
  return screen.queryByText('Teamhall is locked') !== null;
}

it('locks at the next start after a PIN is set', async () => {
  const app = createChatApp();
  await app.launch(`${ORG_PATH}/settings`);
  await pressButton(/App lock/);
  await setSwitch('Lock with a PIN', true);
  await enterPin(PIN);
  await enterPin(PIN);

  await app.launch();

  expect(isLocked()).toBe(true);
});

it('stores a verifier and not the PIN', async () => {
  const app = await launchLockedApp();

  expect(await app.device.credentialStore.getItem('app-lock')).not.toContain(`"${PIN}"`);
});

it("hides the app switcher's snapshot", async () => {
  const app = await launchLockedApp();

  expect(app.device.setSnapshotHidden).toHaveBeenLastCalledWith(true);
});

it('opens a tapped push only after unlocking', async () => {
  const app = await launchLockedApp(CONVERSATION_PATH);
  expect(app.api.listRequests(`GET ${CONVERSATION_PATH}/messages`)).toEqual([]);

  await enterPin(PIN);

  expect(await screen.findByText('Message 1')).toBeOnTheScreen();
});

it.each([
  [59_000, false],
  [60_000, true],
])('after %i ms in the background, locked is %s', async (durationMs, expectedState) => {
  await launchLockedApp();
  await enterPin(PIN);

  await suspendApp(durationMs);

  expect(isLocked()).toBe(expectedState);
});

it('covers an open sheet', async () => {
  await launchLockedApp();
  await enterPin(PIN);
  await pressButton('Quick actions');
  await screen.findByText('New group');

  await suspendApp(60_000);

  expect(screen.queryByText('New group')).toBeNull();
});

it('stays unlocked on return from the camera', async () => {
  const app = await launchLockedApp(CONVERSATION_PATH, { timeoutSeconds: 0 });
  app.device.mediaPicker.takePhoto.mockReturnValue(new Promise(() => {}));
  await enterPin(PIN);
  await pressButton('Attach');
  await pressButton('Take a photo');

  await suspendApp(120_000);

  expect(isLocked()).toBe(false);
});

it('doubles the delay after wrong PINs across a restart', async () => {
  const app = await launchLockedApp();
  for (let attempt = 0; attempt < 5; attempt += 1) await enterPin('000000');
  await app.launch();
  expect(screen.getByRole('alert')).toHaveTextContent(/Wait 0:2\d/);
  await advanceTime(30_000);

  await enterPin('000000');
  await advanceTime(2000);

  expect(screen.getByRole('alert')).toHaveTextContent(/Wait 0:5\d/);
});

it('unlocks with biometrics when they are enabled', async () => {
  await launchLockedApp(undefined, { usesBiometrics: true });

  expect(await screen.findByText('Spring launch')).toBeOnTheScreen();
});

it('keeps unsent edits when the PIN is forgotten', async () => {
  const app = await launchLockedApp(CONVERSATION_PATH);
  await enterPin(PIN);
  await app.setOnline(false);
  await sendText('hello');
  await app.launch();

  await pressButton('Forgot your PIN?');
  await pressButton('Sign in again');

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('/outbox/'))).toHaveLength(
    1,
  );
});
