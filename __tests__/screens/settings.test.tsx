import {fireEvent, screen} from '@testing-library/react-native';
import {
  buildDoneTurn,
  buildPassEntitlement,
  buildPlanEntitlement,
  buildSummary,
  DAY_MS,
} from '../support/factories';
import type {FakeServices} from '../support/fakeServices';
import {
  answerDialog,
  mockBackButton,
  openScreen,
  pressControl,
  setSwitch,
} from './screenDriver';

const HISTORY_SWITCH = 'Save conversations';
const OTHER_INSTALL_ID = '9d1c7b52-0e3a-4f68-8a47-5b6c7d8e9f01';

function openWithOldConversation() {
  const summary = buildSummary({endedAt: Date.now() - 3 * DAY_MS});
  return openScreen('Settings', {
    settings: {historyEnabled: true},
    conversations: [{summary, turns: [buildDoneTurn()]}],
  });
}

function hasStoredHistory({storage}: FakeServices) {
  return [...storage.items.keys()].some(key => key.startsWith('history/'));
}

async function submitRestoreCode(code: string) {
  await pressControl('Restore purchases');
  fireEvent.changeText(
    await screen.findByLabelText('Restore code (optional)'),
    code,
  );
  await pressControl('Restore');
}

afterEach(() => jest.restoreAllMocks());

describe('history', () => {
  test('history is off by default, and retention is still shown', async () => {
    await openScreen('Settings');

    expect(
      screen.getByRole('switch', {name: HISTORY_SWITCH}),
    ).not.toBeChecked();
    expect(screen.getByRole('radio', {name: '7 days'})).toBeChecked();
  });

  test.each([
    ['Keep', true],
    ['Delete', false],
  ])(
    'turning history off and answering %s leaves stored history: %s',
    async (answer, isKept) => {
      const services = await openWithOldConversation();

      await setSwitch(HISTORY_SWITCH, false);
      await answerDialog('Delete saved conversations too?', answer);

      expect(
        await screen.findByRole('switch', {name: HISTORY_SWITCH}),
      ).not.toBeChecked();
      expect(hasStoredHistory(services)).toBe(isKept);
    },
  );

  test('a shorter retention asks before it deletes conversations', async () => {
    const services = await openWithOldConversation();
    await pressControl('1 day', 'radio');
    expect(
      await screen.findByText('Delete 1 older conversation?'),
    ).toBeOnTheScreen();
    expect(hasStoredHistory(services)).toBe(true);

    await answerDialog('Delete 1 older conversation?', 'Delete');

    expect(await screen.findByRole('radio', {name: '1 day'})).toBeChecked();
    expect(hasStoredHistory(services)).toBe(false);
  });

  test('a longer retention applies without a question', async () => {
    await openWithOldConversation();

    await pressControl('30 days', 'radio');

    expect(screen.getByRole('radio', {name: '30 days'})).toBeChecked();
  });
});

test('the input mode is explained when it is chosen', async () => {
  await openScreen('Settings');

  await pressControl('Hold', 'radio');

  expect(screen.getByText(/like a walkie-talkie/)).toBeOnTheScreen();
});

describe('Restore purchases', () => {
  test("without a code it restores this installation's purchase", async () => {
    const {server} = await openScreen('Settings');
    server.entitlement = buildPassEntitlement();

    await submitRestoreCode('');

    expect(await screen.findByText('Purchases restored')).toBeOnTheScreen();
  });

  test.each([
    ['', /No active pass or plan/],
    ['not a code', /isn’t a restore code/],
  ])(
    'the code "%s" is answered beside the field, which keeps it',
    async (code, expectedText) => {
      await openScreen('Settings');

      await submitRestoreCode(code);

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
      expect(
        screen.getByLabelText('Restore code (optional)'),
      ).toHaveDisplayValue(code);
    },
  );

  test('a code replaces a current purchase only after a question', async () => {
    const {keychain, server} = await openScreen('Settings');
    server.entitlement = buildPassEntitlement();
    server.otherEntitlements[OTHER_INSTALL_ID] = buildPlanEntitlement();
    await submitRestoreCode(OTHER_INSTALL_ID);
    await screen.findByText('Replace your current purchase?');
    expect(keychain.installId).not.toBe(OTHER_INSTALL_ID);

    await answerDialog('Replace your current purchase?', 'Replace');

    expect(keychain.installId).toBe(OTHER_INSTALL_ID);
  });

  test("Android's back button closes the sheet and stays on Settings", async () => {
    const pressBackButton = mockBackButton();
    await openScreen('Settings');
    await pressControl('Restore purchases');

    await pressBackButton();

    expect(screen.queryByLabelText('Restore code (optional)')).toBeNull();
    expect(screen.getByText('Credits')).toBeOnTheScreen();
  });
});
