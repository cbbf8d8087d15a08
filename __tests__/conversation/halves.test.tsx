import {act, fireEvent, screen} from '@testing-library/react-native';
import arabic from '../../app/i18n/locales/ar.json';
import japanese from '../../app/i18n/locales/ja.json';
import thai from '../../app/i18n/locales/th.json';
import {advanceSeconds, installFakeTimers} from '../screens/screenDriver';
import {buildEntitlement} from '../support/factories';
import {createFakeServices} from '../support/fakeServices';
import {
  getHalf,
  openConversation,
  pressControl,
  speakTurn,
  tapSpeakButton,
} from './conversationDriver';

afterEach(() => jest.useRealTimers());

describe('the language of a half', () => {
  test('each person is greeted in their own language', async () => {
    await openConversation();

    expect(getHalf('A').getByText('Say hello')).toBeOnTheScreen();
    expect(
      getHalf('B').getByText(japanese.conversation.greeting.title),
    ).toBeOnTheScreen();
  });

  test('a right-to-left language mirrors its own half only', async () => {
    await openConversation({settings: {langB: 'ar-SA'}});

    expect(
      getHalf('B').getByLabelText(arabic.conversation.controls.speed),
    ).toHaveProp('inverted', true);
    expect(getHalf('A').getByLabelText('Playback speed')).toHaveProp(
      'inverted',
      false,
    );
  });

  test('a language without a voice says that it is text only', async () => {
    await openConversation({settings: {langB: 'th-TH'}});

    expect(
      getHalf('B').getByText(thai.conversation.banner.noVoice),
    ).toBeOnTheScreen();
  });

  test.each([
    [{canTranscribe: false}, 'mustType'],
    [{isExperimental: true}, 'experimental'],
    [{canTranslate: false}, 'languageUnavailable'],
  ] as const)(
    'support of %j is explained before the first turn',
    async (support, messageKey) => {
      const services = createFakeServices();
      services.server.languageSupport['ja-JP'] = support;

      await openConversation({}, services);

      expect(
        await getHalf('B').findByText(japanese.conversation.banner[messageKey]),
      ).toBeOnTheScreen();
    },
  );
});

describe('recording', () => {
  test('the speaker is asked to speak and the other person to wait', async () => {
    await openConversation();

    await tapSpeakButton('B');

    expect(
      getHalf('B').getByText(japanese.conversation.recording.speakNow),
    ).toBeOnTheScreen();
    expect(getHalf('A').getByText('Partner is speaking')).toBeOnTheScreen();
  });

  test('a screen reader can start a recording', async () => {
    const {recorder} = await openConversation();

    await act(async () =>
      fireEvent(screen.getByTestId('speak-A'), 'accessibilityAction', {
        nativeEvent: {actionName: 'activate'},
      }),
    );

    expect(recorder.isRecording).toBe(true);
    expect(screen.getByTestId('speak-A')).toHaveAccessibleName(
      'Stop recording',
    );
  });

  test('the timer keeps counting when the clock is set back', async () => {
    await openConversation();
    installFakeTimers();
    await tapSpeakButton('A');
    await advanceSeconds(2);

    jest.setSystemTime(Date.now() - 3_600_000);
    await advanceSeconds(1);

    expect(getHalf('A').getByText('0:03')).toBeOnTheScreen();
  });

  test('hold mode changes the hint', async () => {
    await openConversation({settings: {defaultInputMode: 'hold'}});

    expect(getHalf('A').getByText('Hold to speak')).toBeOnTheScreen();
  });
});

describe('banners', () => {
  test('both people are told that the phone is offline', async () => {
    const {network} = await openConversation();

    act(() => network.setOnline(false));

    expect(
      getHalf('A').getByText('No connection – translation paused'),
    ).toBeOnTheScreen();
    expect(
      getHalf('B').getByText(japanese.conversation.banner.offline),
    ).toBeOnTheScreen();
  });

  test('only the owner is offered more minutes', async () => {
    const services = createFakeServices();
    services.server.entitlement = buildEntitlement({freeSecondsLeft: 4});
    await openConversation({}, services);

    await speakTurn('A');

    expect(
      await getHalf('A').findByRole('button', {name: 'Get minutes'}),
    ).toBeOnTheScreen();
    expect(
      getHalf('B').getByText(japanese.conversation.banner.outOfMinutes),
    ).toBeOnTheScreen();
    expect(
      getHalf('B').queryByText(japanese.conversation.banner.getMinutes),
    ).toBeNull();
  });

  test("Resume replaces the owner's speak button during a pause", async () => {
    await openConversation();

    await pressControl('Pause');

    expect(
      getHalf('A').getByRole('button', {name: 'Resume'}),
    ).toBeOnTheScreen();
    expect(screen.queryByTestId('speak-A')).toBeNull();
    expect(screen.getByTestId('speak-B')).toBeDisabled();
  });
});

describe('playback controls', () => {
  test("the partner's slider sets the speed at which they hear a turn", async () => {
    const {player} = await openConversation();
    fireEvent(
      getHalf('B').getByLabelText(japanese.conversation.controls.speed),
      'valueChange',
      0.75,
    );

    await speakTurn('A');

    expect(player.play).toHaveBeenCalledWith(expect.any(String), 0.75);
  });

  test('text only hides the replay buttons of that half', async () => {
    const {player} = await openConversation();
    await speakTurn('A');
    await act(async () => player.finish());

    await pressControl('Text only', 'switch');

    expect(getHalf('A').queryByRole('button', {name: 'Listen'})).toBeNull();
    expect(
      getHalf('B').getByRole('button', {name: japanese.conversation.turn.play}),
    ).toBeOnTheScreen();
  });
});
