import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import japanese from '../../app/i18n/locales/ja.json';
import {buildMyVoiceProfile} from '../support/factories';
import {
  getHalf,
  openConversation,
  ORIGINAL_TEXT,
  pressControl,
  speakTurn,
} from './conversationDriver';

function enterText(text: string): void {
  fireEvent.changeText(screen.getByDisplayValue(/.*/), text);
}

describe('the Edit sheet', () => {
  async function openEditor() {
    const services = await openConversation();
    await speakTurn('A');
    fireEvent.press(getHalf('A').getByText(ORIGINAL_TEXT));
    return services;
  }

  test('opens with the original text', async () => {
    await openEditor();

    expect(screen.getByDisplayValue(ORIGINAL_TEXT)).toBeOnTheScreen();
  });

  test('Save translates the corrected text', async () => {
    const {api} = await openEditor();
    enterText('Is this table free?');

    await pressControl('Save');

    expect(api.translateText).toHaveBeenCalledWith(
      expect.any(String),
      expect.objectContaining({
        text: 'Is this table free?',
        from: 'en-US',
        to: 'ja-JP',
      }),
    );
  });

  test('Cancel translates nothing', async () => {
    const {api} = await openEditor();
    enterText('Is this table free?');

    await pressControl('Cancel');

    expect(api.translateText).not.toHaveBeenCalled();
  });

  test('blank text cannot be saved', async () => {
    await openEditor();

    enterText('   ');

    expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
  });

  test('text past the limit is kept and the limit is named', async () => {
    await openEditor();

    enterText('a'.repeat(2001));

    expect(screen.getByText('Use at most 2000 characters.')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
  });

  test('typed text stays, with the reason, when the connection drops before Translate', async () => {
    const {network} = await openConversation();
    await pressControl('Type a message');
    enterText('Two tickets, please.');
    act(() => network.setOnline(false));

    await pressControl('Translate');

    expect(screen.getByDisplayValue('Two tickets, please.')).toBeOnTheScreen();
    expect(
      screen.getByText('No connection – translation paused'),
    ).toBeOnTheScreen();
  });
});

describe('the Consent sheet', () => {
  const {consent, controls} = japanese.conversation;
  const partnerVoiceChip = `${controls.voice}: ${controls.standardVoice}`;

  test("the partner's opens inside their half, in their language", async () => {
    await openConversation();

    await pressControl(partnerVoiceChip);

    expect(getHalf('B').getByText(consent.explanation)).toBeOnTheScreen();
  });

  test('the owner is offered an existing My Voice profile', async () => {
    await openConversation({myVoice: buildMyVoiceProfile()});

    await pressControl('Voice: Standard');

    expect(screen.getByText('Use My Voice profile')).toBeOnTheScreen();
  });

  test("the partner is not offered the owner's My Voice profile", async () => {
    await openConversation({myVoice: buildMyVoiceProfile()});

    await pressControl(partnerVoiceChip);

    expect(getHalf('B').getAllByRole('radio')).toHaveLength(2);
  });
});

describe("Android's back button", () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

  async function openConversationWithBackButton() {
    addBackListener.mockClear();
    await openConversation();
    const [, handleBack] = addBackListener.mock.calls[0];
    return () =>
      act(async () => handleBack({type: 'hardwareBackPress', timeStamp: 0}));
  }

  test('asks before it ends the conversation', async () => {
    const pressBack = await openConversationWithBackButton();

    await pressBack();

    expect(await screen.findByText('End this conversation?')).toBeOnTheScreen();
  });

  test('closes an open sheet first', async () => {
    const pressBack = await openConversationWithBackButton();
    await pressControl('Voice: Standard');

    await pressBack();

    expect(screen.queryByTestId('consent-sheet-A')).toBeNull();
    expect(screen.queryByText('End this conversation?')).toBeNull();
  });
});
