import {act, fireEvent, screen} from '@testing-library/react-native';
import {subDays} from 'date-fns';
import {buildDoneTurn, buildSummary} from '../support/factories';
import {answerDialog, openScreen, pressControl} from './screenDriver';

const NOW = new Date(2027, 2, 10, 12).getTime();

function buildConversation(previewText: string, daysAgo = 0) {
  const startedAt = subDays(NOW, daysAgo).getTime();
  return {
    summary: buildSummary({id: previewText, previewText, startedAt}),
    turns: [buildDoneTurn()],
  };
}

function openHistory(
  conversations: Array<ReturnType<typeof buildConversation>>,
  historyEnabled = true,
) {
  return openScreen('History', {settings: {historyEnabled}, conversations});
}

async function openTranscript(conversation = buildConversation('Lunch')) {
  const services = await openHistory([conversation]);
  await pressControl(/Lunch$/);
  await screen.findAllByTestId('saved-turn');
  return services;
}

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
});

afterEach(() => jest.restoreAllMocks());

describe('History', () => {
  test('turning history on changes one empty state into the other', async () => {
    await openHistory([], false);
    expect(screen.getByText('History is off')).toBeOnTheScreen();

    await pressControl('Turn on history');

    expect(screen.getByText('No saved conversations')).toBeOnTheScreen();
  });

  test('conversations are grouped by day', async () => {
    await openHistory([
      buildConversation('Lunch'),
      buildConversation('Train', 1),
      buildConversation('Market', 2),
    ]);

    const headings = screen.getAllByRole('heading');

    ['History', 'Today', 'Yesterday', 'Monday, March 8'].forEach(
      (text, index) => expect(headings[index]).toHaveTextContent(text),
    );
  });

  test('conversations kept after history was turned off are still listed', async () => {
    await openHistory([buildConversation('Lunch')], false);

    expect(screen.getByText('Lunch')).toBeOnTheScreen();
    expect(
      screen.getByText(/New conversations aren’t saved/),
    ).toBeOnTheScreen();
  });

  test('a swipe reveals Delete and keeps the row from opening', async () => {
    await openHistory([buildConversation('Lunch')]);
    expect(screen.queryByRole('button', {name: 'Delete'})).toBeNull();

    fireEvent(screen.getByText('Lunch'), 'swipeableOpenStartDrag');

    expect(screen.getByRole('button', {name: 'Delete'})).toBeEnabled();
    expect(screen.getByTestId('history-row')).toBeDisabled();
  });

  test('a screen reader can delete without a swipe', async () => {
    await openHistory([buildConversation('Lunch')]);

    await act(async () =>
      fireEvent(screen.getByTestId('history-row'), 'accessibilityAction', {
        nativeEvent: {actionName: 'delete'},
      }),
    );

    expect(screen.getByText('No saved conversations')).toBeOnTheScreen();
  });

  test('Delete all asks first', async () => {
    await openHistory([buildConversation('Lunch'), buildConversation('Train')]);
    await pressControl('Delete all');
    expect(
      screen.getAllByTestId('history-row', {includeHiddenElements: true}),
    ).toHaveLength(2);

    await answerDialog('Delete all conversations?', 'Delete');

    expect(await screen.findByText('No saved conversations')).toBeOnTheScreen();
  });

  test('1,000 conversations render only the first rows', async () => {
    await openHistory(
      Array.from({length: 1000}, (_, index) =>
        buildConversation(`Topic ${index}`),
      ),
    );

    const rows = await screen.findAllByTestId('history-row');
    expect(rows.length).toBeLessThan(50);
  });
});

describe('Transcript', () => {
  const arabicConversation = {
    summary: {...buildConversation('Lunch').summary, langB: 'ar-SA'},
    turns: [buildDoneTurn({originalText: 'Thank you', translatedText: 'شكرًا'})],
  };

  test('each text has its own direction', async () => {
    await openTranscript(arabicConversation);

    expect(screen.getByText('Thank you')).toHaveStyle({
      writingDirection: 'ltr',
    });
    expect(screen.getByText(/شكرًا/)).toHaveStyle({writingDirection: 'rtl'});
  });

  test('sharing sends the date, the speaker and both texts', async () => {
    const {device} = await openTranscript(arabicConversation);

    await pressControl('Share as text');

    expect(device.shareText).toHaveBeenCalledWith(
      expect.stringMatching(
        /^English and Arabic\nMarch 10, 2027 · 12:00\sPM · 10 min\n\nMe:\nThank you\n\u200Fشكرًا$/,
      ),
    );
  });

  test('deleting returns to History without the conversation', async () => {
    await openTranscript();

    await pressControl('Delete');
    await answerDialog('Delete this conversation?', 'Delete');

    expect(await screen.findByText('No saved conversations')).toBeOnTheScreen();
  });

  test('missing turns are reported beside the readable ones', async () => {
    const {summary, turns} = buildConversation('Lunch');

    await openTranscript({summary: {...summary, turnCount: 5}, turns});

    expect(screen.getByText(/couldn’t be read/)).toBeOnTheScreen();
  });
});
