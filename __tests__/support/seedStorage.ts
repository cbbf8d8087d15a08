import {createPersistence} from '../../app/services/persistence';
import type {KeyValueStorage} from '../../app/services/storage';
import type {ConversationSummary, SavedTurn} from '../../app/types/history';
import type {Settings} from '../../app/types/settings';
import type {VoiceProfile} from '../../app/types/voice';
import {buildSettings} from './factories';

export interface StoredData {
  settings?: Partial<Settings>;
  myVoice?: VoiceProfile;
  conversations?: Array<{summary: ConversationSummary; turns: SavedTurn[]}>;
}

/** Stores `data` as an earlier launch would have. Await it before the launch. */
export async function seedStorage(
  {storage}: {storage: KeyValueStorage},
  {settings, myVoice, conversations = []}: StoredData,
): Promise<void> {
  const persistence = createPersistence(storage);
  if (settings) {
    await persistence.writeSettings(buildSettings(settings));
  }
  if (myVoice) {
    await persistence.writeMyVoice(myVoice);
  }
  for (const {summary, turns} of conversations) {
    await persistence.writeConversation(summary, [{index: 0, turns}]);
  }
}
