import type {Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {buildSettings} from '../../__tests__/support/factories';
import {createPersistence} from '../../app/services/persistence';
import type {ConversationSummary, SavedTurn} from '../../app/types/history';
import type {Settings} from '../../app/types/settings';
import type {VoiceProfile} from '../../app/types/voice';
import {INSTALL_ID_KEY} from '../../dev/phone/services/keychain';
import {previewSettings, type PreviewSettings} from '../../dev/settings';

export const REGULAR_SCREEN = {width: 390, height: 844};
export const SMALL_SCREEN = {width: 360, height: 640};

export interface Balance {
  freeSeconds: number;
  productId?: 'tripPass' | 'monthly' | 'annual';
}

/** The phone before the app starts. By default it is onboarded, with English and Japanese. */
export interface PhoneState {
  /** The panel's settings. The sample dialogue is on unless this says otherwise. */
  preview?: Partial<PreviewSettings>;
  /** The app's stored settings; null for a new installation. */
  settings?: Partial<Settings> | null;
  balance?: Balance;
  myVoice?: VoiceProfile;
  conversations?: {summary: ConversationSummary; turns: SavedTurn[]}[];
}

/** Returns the storage entries that the app would have written for `state`. */
async function encodeStorage(state: PhoneState) {
  const entries: Record<string, string> = {};
  const persistence = createPersistence({
    getItem: async key => entries[key] ?? null,
    getMany: async () => entries,
    getAllKeys: async () => Object.keys(entries),
    setItem: async (key, value) => {
      entries[key] = value;
    },
    removeMany: async keys => keys.forEach(key => delete entries[key]),
  });
  if (state.settings !== null) {
    await persistence.writeSettings(buildSettings(state.settings));
  }
  if (state.myVoice) {
    await persistence.writeMyVoice(state.myVoice);
  }
  for (const {summary, turns} of state.conversations ?? []) {
    await persistence.writeConversation(summary, [{index: 0, turns}]);
  }
  return entries;
}

export async function setBalance(
  page: Page,
  installId: string,
  balance: Balance,
): Promise<void> {
  await page.request.put('/dev/balance', {
    data: balance,
    headers: {'X-Install-Id': installId},
    failOnStatusCode: true,
  });
}

/** Installs the app with `state`, opens `path` and resolves with the installId. */
export async function launchApp(
  page: Page,
  state: PhoneState = {},
  path = '/phone.html',
): Promise<string> {
  const installId = randomUUID();
  if (state.balance) {
    await setBalance(page, installId, state.balance);
  }
  const entries = {
    ...(await encodeStorage(state)),
    [INSTALL_ID_KEY]: installId,
    [previewSettings.key]: JSON.stringify({
      sampleDialogue: 'on',
      ...state.preview,
    }),
  };
  // Any page of the preview's origin can write its localStorage.
  await page.goto('/health');
  await page.evaluate(items => {
    localStorage.clear();
    Object.assign(localStorage, items);
  }, entries);
  await page.goto(path);
  return installId;
}

/** Changes the panel's settings while the app runs. */
export async function changePreviewSettings(
  page: Page,
  changes: Partial<PreviewSettings>,
): Promise<void> {
  await page.evaluate(
    ({key, values}) => {
      const settings = JSON.parse(localStorage.getItem(key) ?? '{}');
      localStorage.setItem(key, JSON.stringify({...settings, ...values}));
      window.dispatchEvent(new StorageEvent('storage', {key}));
    },
    {key: previewSettings.key, values: changes},
  );
}
