import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {Text} from 'react-native';
import type {TextProps} from 'react-native';
import japanese from '../../app/i18n/locales/ja.json';
import {buildTurnResponse} from '../support/factories';
import {succeed} from '../support/fakeApi';
import {createFakeServices} from '../support/fakeServices';
import {
  getHalf,
  openConversation,
  ORIGINAL_TEXT,
  pressControl,
  speakTurn,
  tapSpeakButton,
  TRANSLATED_TEXT,
} from './conversationDriver';

describe('a turn', () => {
  test("the text in each reader's language is the large one", async () => {
    await openConversation();

    await speakTurn('A');

    expect(getHalf('A').getByText(ORIGINAL_TEXT)).toHaveStyle({fontSize: 24});
    expect(getHalf('B').getByText(TRANSLATED_TEXT)).toHaveStyle({fontSize: 24});
    expect(getHalf('B').getByText(ORIGINAL_TEXT)).toHaveStyle({fontSize: 14});
  });

  test('an Arabic text that starts with Latin letters still runs right to left', async () => {
    const {api} = await openConversation({settings: {langB: 'ar-SA'}});
    api.submitTurn.mockResolvedValue(
      succeed(buildTurnResponse({translatedText: 'AB12 هو الرمز'})),
    );

    await speakTurn('A');

    expect(getHalf('A').getByText('\u200FAB12 هو الرمز')).toHaveStyle({
      writingDirection: 'rtl',
    });
  });

  test('the speaker sees how to pronounce the translation', async () => {
    const {api} = await openConversation();
    api.submitTurn.mockResolvedValue(
      succeed(
        buildTurnResponse({pronunciation: 'Kono seki wa aite imasu ka?'}),
      ),
    );

    await speakTurn('A');

    expect(
      getHalf('A').getByText('Kono seki wa aite imasu ka?'),
    ).toBeOnTheScreen();
  });

  test('both people are asked to check numbers that differ', async () => {
    const {api} = await openConversation();
    api.submitTurn.mockResolvedValue(
      succeed(buildTurnResponse({warnings: ['numberMismatch']})),
    );

    await speakTurn('A');

    expect(getHalf('A').getByText('Check the numbers')).toBeOnTheScreen();
    expect(
      getHalf('B').getByText(japanese.conversation.turn.numberMismatch),
    ).toBeOnTheScreen();
  });

  test('the partner can retry a failed turn', async () => {
    const {api} = await openConversation();
    api.submitTurn.mockResolvedValueOnce({ok: false, problem: 'server'});
    await speakTurn('A');

    await pressControl(japanese.conversation.turn.retry);

    expect(await getHalf('B').findByText(TRANSLATED_TEXT)).toBeOnTheScreen();
  });

  test('Stop ends the playback', async () => {
    const {player} = await openConversation();
    await speakTurn('A');

    await pressControl('Stop');

    expect(player.playingUrl).toBeNull();
  });
});

describe("a turn's menu", () => {
  async function chooseMenuItem(name: string) {
    const services = await openConversation();
    await speakTurn('A');
    await pressControl('More');
    await pressControl(name, 'menuitem');
    return services;
  }

  test("Copy copies the text in the reader's language", async () => {
    const {device} = await chooseMenuItem('Copy');

    expect(device.copyText).toHaveBeenCalledWith(ORIGINAL_TEXT);
  });

  test('Translate back adds a line below the translation', async () => {
    await chooseMenuItem('Translate back');

    expect(
      await getHalf('A').findByText(`[en-US] ${TRANSLATED_TEXT}`),
    ).toBeOnTheScreen();
  });

  test('Full screen first faces the listener', async () => {
    await chooseMenuItem('Full screen');

    expect(
      within(screen.getByTestId('full-screen')).getByText(TRANSLATED_TEXT),
    ).toHaveStyle({fontSize: 60});
  });

  test('Flip turns the full screen to the speaker', async () => {
    await chooseMenuItem('Full screen');

    await pressControl('Flip');

    expect(
      within(screen.getByTestId('full-screen')).getByText(ORIGINAL_TEXT),
    ).toHaveStyle({fontSize: 60});
  });
});

test('level metering renders no text again', async () => {
  const services = createFakeServices();
  const renderText = jest.fn((props: TextProps) => <Text {...props} />);
  services.views = {...services.views, Text: renderText};
  await openConversation({}, services);
  await speakTurn('A');
  await tapSpeakButton('B');
  renderText.mockClear();

  act(() => [0.2, 0.9, 0.5].forEach(services.recorder.emitLevel));

  expect(services.recorder.subscribeToLevel).toHaveBeenCalled();
  expect(renderText).not.toHaveBeenCalled();
});

test('a long conversation renders its latest 40 turns, and earlier ones on request', async () => {
  await openConversation();
  for (let index = 0; index < 41; index++) {
    await speakTurn('A');
  }
  expect(getHalf('A').getAllByTestId('turn')).toHaveLength(40);

  fireEvent.press(getHalf('A').getByTestId('earlier-turns'));

  expect(getHalf('A').getAllByTestId('turn')).toHaveLength(41);
}, 180_000);
