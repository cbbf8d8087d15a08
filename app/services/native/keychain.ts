import {
  ACCESSIBLE,
  getGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {Keychain} from '../storage';

/** The key of the stored item. Changing it loses every user's purchases. */
const SERVICE = 'app.tablemate.installId';

export const keychain: Keychain = {
  async readInstallId() {
    const credentials = await getGenericPassword({service: SERVICE});
    return credentials ? credentials.password : null;
  },
  async writeInstallId(installId) {
    const result = await setGenericPassword('installId', installId, {
      service: SERVICE,
      // Not a THIS_DEVICE_ONLY class, so that purchases move to the owner's next iPhone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store the item "${SERVICE}".`);
    }
  },
};
