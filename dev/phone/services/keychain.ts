import type {Keychain} from '../../../app/services/storage';

export const INSTALL_ID_KEY = 'preview:installId';

export const keychain: Keychain = {
  readInstallId: async () => localStorage.getItem(INSTALL_ID_KEY),
  writeInstallId: async installId =>
    localStorage.setItem(INSTALL_ID_KEY, installId),
};
