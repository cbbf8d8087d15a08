import {LABELS} from '../support/labels';
import type {Phone} from '../support/Phone';
import {leaveRequestsPending, overrideResponses, waitForText} from './scene';
import type {Scene} from './scene';

const {common, home, language, onboarding, picker} = LABELS;

async function openOnboardingStep(phone: Phone, step: number): Promise<void> {
  for (let currentStep = 1; currentStep <= step; currentStep++) {
    await phone.page
      .getByRole('img', {name: `Step ${currentStep} of 3`})
      .waitFor();
    if (currentStep < step) {
      await phone.getButton(onboarding.next).click();
    }
  }
}

function waitForHome(phone: Phone): Promise<void> {
  return phone.page.getByTestId('balance').waitFor();
}

async function openPicker(phone: Phone, query = ''): Promise<void> {
  await phone.getButton(language.sideB).click();
  await phone.page.getByRole('searchbox').fill(query);
}

export const START_SCENES: Scene[] = [
  {
    name: 'launch',
    state: {preview: {phoneLanguage: 'de-DE'}},
    // The app waits for the file of the owner's locale.
    prepare: page => leaveRequestsPending(page, '/de-*.js'),
    open: phone =>
      phone.page.getByTestId('launch-screen').filter({visible: true}).waitFor(),
  },
  ...[1, 2, 3].map(step => ({
    name: `onboarding-${step}`,
    state: {settings: null},
    open: (phone: Phone) => openOnboardingStep(phone, step),
  })),
  {name: 'home', open: waitForHome},
  {
    name: 'home-pass-and-tone',
    state: {balance: {freeSeconds: 120, productId: 'tripPass'}},
    prepare: page =>
      overrideResponses(page, '/v1/languages', {supportsFormality: true}),
    open: phone => waitForText(phone, home.tone.formal),
  },
  {
    name: 'home-microphone-denied',
    state: {preview: {microphonePermission: 'denied'}},
    open: waitForHome,
  },
  {
    name: 'home-offline',
    state: {preview: {network: 'offline'}},
    open: phone => waitForText(phone, common.offline),
  },
  {
    name: 'home-language-unavailable',
    state: {settings: {langB: 'bs-BA'}, preview: {sampleDialogue: 'off'}},
    open: phone => waitForText(phone, language.note.unavailable),
  },
  {
    name: 'home-german-large-text',
    state: {preview: {phoneLanguage: 'de-DE', fontScale: 2}},
    open: waitForHome,
  },
  {
    name: 'picker',
    state: {settings: {recentLanguages: ['ja-JP', 'th-TH', 'es-MX']}},
    open: openPicker,
  },
  {name: 'picker-search', open: phone => openPicker(phone, 'espanol')},
  {
    name: 'picker-no-results',
    async open(phone) {
      await openPicker(phone, 'Klingon');
      await waitForText(phone, picker.noResultsTitle);
    },
  },
];
