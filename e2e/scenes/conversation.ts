import type {ConversationPage} from '../support/ConversationPage';
import {LABELS} from '../support/labels';
import type {Phone} from '../support/Phone';
import {
  failRequests,
  leaveRequestsPending,
  overrideResponses,
  waitForText,
} from './scene';
import type {Scene} from './scene';

const {banner, bar, turn} = LABELS.conversation;

/** Starts a conversation and speaks the first `turnCount` lines of the sample dialogue. */
export async function startSampleConversation(
  phone: Phone,
  turnCount: number,
): Promise<ConversationPage> {
  const conversation = await phone.startConversation();
  for (let index = 0; index < turnCount; index++) {
    const {translatedText} = await conversation.halves[index % 2].speak(4);
    await conversation.expectNewestTurn(translatedText);
  }
  return conversation;
}

export const CONVERSATION_SCENES: Scene[] = [
  {
    name: 'conversation-start',
    open: phone => startSampleConversation(phone, 0),
  },
  {name: 'conversation', open: phone => startSampleConversation(phone, 4)},
  {
    name: 'conversation-partner-speaking',
    async open(phone) {
      const {sideB} = await startSampleConversation(phone, 3);
      await sideB.speakButton.click();
      await waitForText(phone, sideB.labels.recording.speakNow);
    },
  },
  {
    name: 'conversation-transcribing',
    async open(phone) {
      const {sideB} = await startSampleConversation(phone, 1);
      await leaveRequestsPending(phone.page, '/v1/turn');
      await sideB.record();
    },
  },
  {
    name: 'conversation-failed-and-translating',
    state: {settings: {langB: 'es-MX'}},
    async open(phone) {
      const {sideA, sideB} = await startSampleConversation(phone, 0);
      await failRequests(phone.page, '/v1/turn');
      await sideA.record();
      await sideA.retryButton.waitFor();
      // The server answers, and sends the live transcript, but the app gets no response.
      await phone.page.route('**/v1/turn', route => route.fetch());
      await sideB.record();
      await waitForText(phone, turn.translating);
    },
  },
  {
    name: 'conversation-check-numbers',
    prepare: page =>
      overrideResponses(page, '/v1/turn', {warnings: ['numberMismatch']}),
    open: phone => startSampleConversation(phone, 1),
  },
  {
    name: 'conversation-silence',
    prepare: page =>
      page.route('**/v1/turn', route => route.fulfill({json: {silence: true}})),
    async open(phone) {
      const {sideA} = await startSampleConversation(phone, 0);
      await sideA.record();
    },
  },
  {
    name: 'conversation-offline',
    state: {settings: {langB: 'ar-SA'}},
    async open(phone) {
      await startSampleConversation(phone, 2);
      await phone.changePreviewSettings({network: 'offline'});
      await waitForText(phone, banner.offline);
    },
  },
  {
    name: 'conversation-low-balance',
    state: {balance: {freeSeconds: 62}},
    open: phone => startSampleConversation(phone, 1),
  },
  {
    name: 'conversation-out-of-minutes',
    state: {settings: {langB: 'de-DE'}, balance: {freeSeconds: 8}},
    open: phone => startSampleConversation(phone, 2),
  },
  {
    name: 'conversation-paused',
    async open(phone) {
      await startSampleConversation(phone, 3);
      await phone.getButton(bar.pause).click();
      await waitForText(phone, banner.paused);
    },
  },
  {
    name: 'conversation-microphone-denied',
    state: {preview: {microphonePermission: 'denied'}},
    open: phone => startSampleConversation(phone, 0),
  },
  {
    name: 'conversation-no-voice',
    state: {settings: {langB: 'th-TH'}},
    open: phone => startSampleConversation(phone, 1),
  },
  {
    name: 'conversation-must-type',
    state: {settings: {langB: 'fr-FR'}, preview: {sampleDialogue: 'off'}},
    open: phone => startSampleConversation(phone, 0),
  },
  {
    name: 'conversation-language-unavailable',
    state: {preview: {sampleDialogue: 'off'}},
    async open(phone) {
      await startSampleConversation(phone, 0);
      await waitForText(phone, banner.languageUnavailable);
    },
  },
  {
    name: 'conversation-large-text',
    state: {preview: {fontScale: 2}},
    open: phone => startSampleConversation(phone, 2),
  },
  {
    name: 'end-summary-saved',
    state: {settings: {historyEnabled: true}},
    open: async phone => (await startSampleConversation(phone, 2)).end(),
  },
  {
    name: 'end-summary-discarded',
    open: async phone => (await startSampleConversation(phone, 1)).end(),
  },
];
