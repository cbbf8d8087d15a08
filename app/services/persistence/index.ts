import type {Entitlement} from '../../types/entitlement';
import type {ConversationSummary, SavedTurn} from '../../types/history';
import type {Settings} from '../../types/settings';
import type {VoiceProfile} from '../../types/voice';
import type {KeyValueStorage} from '../storage';
import {
  entitlementSchema,
  settingsSchema,
  summarySchema,
  transcriptPageSchema,
  voiceProfileSchema,
} from './schemas';
import {createVersionedStorage, type Entry} from './versionedStorage';

/**
 * A transcript is stored in pages, so that saving a turn writes a bounded
 * amount and no value approaches Android's limit of 2 MB.
 */
export const TURNS_PER_PAGE = 20;

export interface TranscriptPage {
  index: number;
  turns: SavedTurn[];
}

const SETTINGS_KEY = 'settings';
const ENTITLEMENT_KEY = 'entitlement';
const MY_VOICE_KEY = 'voice/myVoice';
const TEMPORARY_PROFILE_PREFIX = 'voice/temporary/';
const HISTORY_PREFIX = 'history/';

const getSummaryKey = (id: string) => `${HISTORY_PREFIX}${id}/summary`;
const getPagePrefix = (id: string) => `${HISTORY_PREFIX}${id}/page/`;
/** The index is padded so that the keys sort in page order. */
const getPageKey = (id: string, index: number) =>
  getPagePrefix(id) + String(index).padStart(5, '0');
const isHistoryKey = (key: string) => key.startsWith(HISTORY_PREFIX);
const getConversationId = (historyKey: string) => historyKey.split('/')[1];

/** Reads and writes everything that the app keeps on the device. */
export function createPersistence(keyValueStorage: KeyValueStorage) {
  const storage = createVersionedStorage(keyValueStorage);

  return {
    readSettings: () => storage.read<Settings>(SETTINGS_KEY, settingsSchema),
    writeSettings: (settings: Settings) =>
      storage.write([SETTINGS_KEY, settings]),

    readEntitlement: () =>
      storage.read<Entitlement>(ENTITLEMENT_KEY, entitlementSchema),
    writeEntitlement: (entitlement: Entitlement) =>
      storage.write([ENTITLEMENT_KEY, entitlement]),

    readMyVoice: () =>
      storage.read<VoiceProfile>(MY_VOICE_KEY, voiceProfileSchema),
    writeMyVoice: (profile: VoiceProfile) =>
      storage.write([MY_VOICE_KEY, profile]),
    deleteMyVoice: () => storage.removeMatching(key => key === MY_VOICE_KEY),

    writeTemporaryProfile: (profile: VoiceProfile) =>
      storage.write([TEMPORARY_PROFILE_PREFIX + profile.id, profile]),
    deleteTemporaryProfilesExcept: (retainedIds: string[]) =>
      storage.removeMatching(
        key =>
          key.startsWith(TEMPORARY_PROFILE_PREFIX) &&
          !retainedIds.includes(key.slice(TEMPORARY_PROFILE_PREFIX.length)),
      ),

    readSummaries: () =>
      storage.readMatching<ConversationSummary>(
        key => key === getSummaryKey(getConversationId(key)),
        summarySchema,
      ),
    readTurns: async (id: string): Promise<SavedTurn[]> => {
      const pages = await storage.readMatching(
        key => key.startsWith(getPagePrefix(id)),
        transcriptPageSchema,
      );
      return pages.flat();
    },
    /** The summary is written first, so that retention finds every page. */
    writeConversation: (
      summary: ConversationSummary,
      pages: TranscriptPage[],
    ) =>
      storage.write(
        [getSummaryKey(summary.id), summary],
        ...pages.map(({index, turns}): Entry => [
          getPageKey(summary.id, index),
          turns,
        ]),
      ),
    deleteConversations: (ids: string[]) => {
      const idSet = new Set(ids);
      return storage.removeMatching(
        key => isHistoryKey(key) && idSet.has(getConversationId(key)),
      );
    },
    /** Also deletes the conversations that cannot be read. */
    deleteAllConversations: () => storage.removeMatching(isHistoryKey),
  };
}

export type Persistence = ReturnType<typeof createPersistence>;
