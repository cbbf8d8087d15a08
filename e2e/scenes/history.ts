import {LABELS} from '../support/labels';
import type {Phone} from '../support/Phone';
import {buildConversation, DIALOGUE, HOUR_MS} from '../support/sampleData';
import {startSampleConversation} from './conversation';
import {waitForText} from './scene';
import type {Scene} from './scene';

const {endSummary, history} = LABELS;

const SAVED_HISTORY = {
  settings: {historyEnabled: true},
  conversations: [0, 2, 25, 28, 80].map((ageHours, index) =>
    buildConversation(DIALOGUE[index * 2], Date.now() - ageHours * HOUR_MS),
  ),
};

function openHistory(phone: Phone): Promise<void> {
  return phone.openScreen('history');
}

export const HISTORY_SCENES: Scene[] = [
  {name: 'history', state: SAVED_HISTORY, open: openHistory},
  {name: 'history-off', open: openHistory},
  {
    name: 'history-empty',
    state: {settings: {historyEnabled: true}},
    open: openHistory,
  },
  {
    name: 'history-large-text',
    state: {...SAVED_HISTORY, preview: {fontScale: 2}},
    open: openHistory,
  },
  {
    name: 'history-delete-all',
    state: SAVED_HISTORY,
    async open(phone) {
      await openHistory(phone);
      await phone.getButton(history.deleteAll).click();
      await waitForText(phone, history.deleteAllQuestion);
    },
  },
  {
    name: 'transcript',
    state: {settings: {historyEnabled: true}},
    async open(phone) {
      await (await startSampleConversation(phone, 5)).end();
      await phone.getButton(endSummary.transcript.saved).click();
      await waitForText(phone, DIALOGUE[0].ja);
    },
  },
];
