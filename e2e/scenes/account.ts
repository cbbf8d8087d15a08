import {LABELS} from '../support/labels';
import type {Phone} from '../support/Phone';
import {MY_VOICE} from '../support/sampleData';
import {
  failRequests,
  leaveRequestsPending,
  overrideResponses,
  waitForText,
} from './scene';
import type {Scene} from './scene';

const {crash, myVoice, plans, restore} = LABELS;

async function openPlans(phone: Phone): Promise<void> {
  await phone.openScreen('plans');
  await waitForText(phone, plans.bestValue);
}

export const ACCOUNT_SCENES: Scene[] = [
  {name: 'plans', state: {balance: {freeSeconds: 222}}, open: openPlans},
  {
    name: 'plans-monthly',
    state: {balance: {freeSeconds: 0, productId: 'monthly'}},
    open: openPlans,
  },
  {name: 'plans-large-text', state: {preview: {fontScale: 2}}, open: openPlans},
  {
    name: 'plans-loading',
    prepare: page => leaveRequestsPending(page, '/v1/products'),
    open: phone => phone.openScreen('plans'),
  },
  {
    name: 'plans-failed',
    prepare: page => failRequests(page, '/v1/products'),
    async open(phone) {
      await phone.openScreen('plans');
      await waitForText(phone, plans.pricesFailed);
    },
  },
  {
    name: 'plans-checkout',
    async open(phone) {
      await openPlans(phone);
      await phone.plans.openCheckout('tripPass');
      await phone.plans.checkout.getByRole('heading').first().waitFor();
    },
  },
  {
    name: 'plans-purchased',
    async open(phone) {
      await openPlans(phone);
      await phone.plans.buy('tripPass');
      await waitForText(phone, restore.codeTitle);
      await phone.page.locator('iframe').waitFor({state: 'detached'});
    },
  },
  {
    name: 'crash',
    // Formatting a price without a currency throws while Plans renders.
    prepare: page =>
      overrideResponses(page, '/v1/products', {products: [{id: 'tripPass'}]}),
    async open(phone) {
      await phone.openScreen('plans');
      await waitForText(phone, crash.title);
    },
  },
  {name: 'my-voice', open: phone => phone.openScreen('myVoice')},
  {
    name: 'my-voice-recording',
    async open(phone) {
      await phone.openScreen('myVoice');
      await phone.page.getByRole('switch', {name: myVoice.consent}).click();
      await phone.getButton(myVoice.record).click();
      await phone.getButton(myVoice.cancel).waitFor();
    },
  },
  {
    name: 'my-voice-ready',
    state: {myVoice: MY_VOICE},
    open: phone => phone.openScreen('myVoice'),
  },
  {
    name: 'settings',
    state: {settings: {historyEnabled: true}},
    open: phone => phone.openScreen('settings'),
  },
  {
    name: 'settings-large-text',
    state: {preview: {fontScale: 2}},
    open: phone => phone.openScreen('settings'),
  },
  {
    name: 'settings-restore',
    async open(phone) {
      await phone.openScreen('settings');
      await phone.getButton(restore.title).click();
      await waitForText(phone, restore.explanation);
    },
  },
];
