import {waitForSheet} from '../support/geometry';
import {LABELS} from '../support/labels';
import type {Phone} from '../support/Phone';
import {DIALOGUE, MY_VOICE} from '../support/sampleData';
import {startSampleConversation} from './conversation';
import type {Scene} from './scene';

const {turn} = LABELS.conversation;

async function openTurnMenu(phone: Phone): Promise<void> {
  const {sideA} = await startSampleConversation(phone, 1);
  await sideA.turns.getByRole('button', {name: turn.more}).click();
}

async function chooseMenuItem(phone: Phone, name: string): Promise<void> {
  await openTurnMenu(phone);
  await phone.page.getByRole('menuitem', {name}).click();
}

export const SHEET_SCENES: Scene[] = [
  {
    name: 'consent-owner',
    state: {myVoice: MY_VOICE},
    open: async phone =>
      (await startSampleConversation(phone, 1)).sideA.openConsentSheet(),
  },
  {
    name: 'consent-partner',
    open: async phone =>
      (await startSampleConversation(phone, 1)).sideB.openConsentSheet(),
  },
  {
    name: 'edit',
    async open(phone) {
      const {sideA} = await startSampleConversation(phone, 1);
      await sideA.turns.getByText(DIALOGUE[0].en).click();
      await waitForSheet(phone.page.getByTestId('edit-sheet'));
    },
  },
  {
    name: 'type-partner',
    async open(phone) {
      const {sideB} = await startSampleConversation(phone, 0);
      await phone.getButton(sideB.labels.controls.type).click();
      await waitForSheet(phone.page.getByTestId('edit-sheet'));
    },
  },
  {name: 'turn-menu', open: openTurnMenu},
  {
    name: 'turn-translated-back',
    open: phone => chooseMenuItem(phone, turn.translateBack),
  },
  {
    name: 'turn-full-screen',
    open: phone => chooseMenuItem(phone, turn.fullScreen),
  },
];
