import {screen} from '@testing-library/react-native';
import {
  openConversation,
  ORIGINAL_TEXT,
  speakTurn,
} from '../conversation/conversationDriver';
import {pressControl} from './screenDriver';

async function endConversationAfterOneTurn(historyEnabled: boolean) {
  await openConversation({settings: {historyEnabled}});
  await speakTurn('A');
  await screen.findAllByText(ORIGINAL_TEXT);
  await pressControl('End');
  await screen.findByText('Conversation ended');
}

test('the summary shows the minutes used and remaining', async () => {
  await endConversationAfterOneTurn(false);

  expect(screen.getByLabelText('Minutes used 0:04')).toBeOnTheScreen();
  expect(screen.getByLabelText('Remaining 4:56')).toBeOnTheScreen();
});

test('with history off the transcript is discarded and Done leads to Home', async () => {
  await endConversationAfterOneTurn(false);
  expect(screen.getByText('Transcript discarded')).toBeOnTheScreen();

  await pressControl('Done');

  expect(screen.getByRole('button', {name: 'Start'})).toBeOnTheScreen();
});

test('with history on the saved transcript opens from the summary', async () => {
  await endConversationAfterOneTurn(true);

  await pressControl('Transcript saved');

  expect(await screen.findByText(ORIGINAL_TEXT)).toBeOnTheScreen();
});
