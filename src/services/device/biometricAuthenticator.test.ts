import { authenticateAsync } from 'expo-local-authentication';
import { nativeBiometricAuthenticator } from './biometricAuthenticator';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(async () => ({ success: false, error: 'not_available' })),
}));

it('fails when the permission is denied', async () => {
  expect(await nativeBiometricAuthenticator.authenticateUser({})).toBe(false);
});

it("does not accept the phone's passcode", async () => {
  await nativeBiometricAuthenticator.authenticateUser({});

  expect(authenticateAsync).toHaveBeenCalledWith(
    expect.objectContaining({ disableDeviceFallback: true }),
  );
});
