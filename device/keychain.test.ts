import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { keychain } from './keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(async () => ({ storage: 'keychain' })),
}));

it.each([
  [{ password: 'secret' }, 'secret'],
  [false, null],
])('maps the item %j to %s', async (item, expectedSecret) => {
  getGenericPassword.mockResolvedValueOnce(item);

  expect(await keychain.readSecret()).toBe(expectedSecret);
});

it('does not report an unavailable keystore as a missing item', async () => {
  getGenericPassword.mockRejectedValueOnce(new Error('Keystore locked'));

  await expect(keychain.readSecret()).rejects.toThrow('Keystore locked');
});

it('stores a secret that a background task can read on a locked phone', async () => {
  await keychain.writeSecret('secret');

  expect(setGenericPassword.mock.lastCall[2].accessible).toBe(
    'AccessibleAfterFirstUnlockThisDeviceOnly',
  );
});

it('rejects when the keystore stores nothing', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(keychain.writeSecret('secret')).rejects.toThrow('did not store');
});
