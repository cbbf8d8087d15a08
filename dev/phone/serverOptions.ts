/** Tells the development server, through cookies, how to treat this browser's requests. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import {createPersistence} from '../../app/services/persistence';
import {createDefaultSettings} from '../../app/utils/defaultSettings';
import {pairEnginesSchema, phoneStatus} from '../phoneStatus';
import {previewSettings} from '../settings';
import {device} from './services/device';

function setCookie(name: string, value: string): void {
  document.cookie = `${name}=${value}; path=/; samesite=strict`;
}

export function applyServerMode(): void {
  const {network, serverMode} = previewSettings.get();
  setCookie('serverMode', network === 'offline' ? 'unreachable' : serverMode);
}

export async function readChosenPair() {
  const stored = await createPersistence(AsyncStorage).readSettings();
  const {langA, langB} =
    stored.status === 'found'
      ? stored.value
      : createDefaultSettings(device.getLanguageTags());
  return {languageA: langA, languageB: langB};
}

/** Switches the sample dialogue on or off for the chosen pair, and publishes the result. */
export async function applySampleDialogue(): Promise<void> {
  const pair = await readChosenPair();
  const {data} = await axios.get('/dev/engines', {params: pair});
  const engines = pairEnginesSchema.parse(data);
  const hasRealEngines = engines.sideA.translator && engines.sideB.translator;
  const {sampleDialogue} = previewSettings.get();
  const isSampleDialogueOn =
    engines.hasSampleDialogue &&
    (sampleDialogue === 'auto' ? !hasRealEngines : sampleDialogue === 'on');
  setCookie('sampleDialogue', isSampleDialogueOn ? 'on' : 'off');
  phoneStatus.set({...pair, ...engines, isSampleDialogueOn});
}
