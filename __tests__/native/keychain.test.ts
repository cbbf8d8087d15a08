import {getGenericPassword, setGenericPassword} from 'react-native-keychain';
import {keychain} from '../../app/services/native/keychain';

const mockItems = new Map();

jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('react-native-keychain/src/enums'),
  getGenericPassword: jest.fn(
    async ({service}) => mockItems.get(service) ?? false,
  ),
  setGenericPassword: jest.fn(async (username, password, {service}) => {
    mockItems.set(service, {username, password});
    return {service};
  }),
}));

beforeEach(() => mockItems.clear());

it('reads null on a new install', async () => {
  expect(await keychain.readInstallId()).toBeNull();
});

it('reads the installId that it wrote', async () => {
  await keychain.writeInstallId('first');
  expect(await keychain.readInstallId()).toBe('first');
});

it('reads an item stored by version 1.0', async () => {
  mockItems.set('app.tablemate.installId', {
    username: 'installId',
    password: 'stored',
  });
  expect(await keychain.readInstallId()).toBe('stored');
});

it('does not report an unreadable item as a new install', async () => {
  jest.mocked(getGenericPassword).mockRejectedValueOnce(new Error('Locked'));
  await expect(keychain.readInstallId()).rejects.toThrow('Locked');
});

it('rejects if the library reports a failed write as false', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);
  await expect(keychain.writeInstallId('first')).rejects.toThrow(
    'did not store',
  );
});

it('needs no biometric permission', async () => {
  await keychain.writeInstallId('first');
  const options = jest.mocked(setGenericPassword).mock.lastCall![2];
  expect(options.storage).toBe('KeystoreAESGCM_NoAuth');
  expect(options.accessControl).toBeUndefined();
});
