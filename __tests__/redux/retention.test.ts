import {selectHistorySummaries} from '../../app/redux/selectors/history';
import {setRetentionDays} from '../../app/redux/thunks/settings';
import type {RetentionDays} from '../../app/types/settings';
import {
  buildDoneTurn,
  buildSummary,
  DAY_MS,
  HOUR_MS,
} from '../support/factories';
import {
  advanceTime,
  installFakeTimers,
  launchConversation,
  launchStore,
  shiftClock,
} from '../support/launchStore';

installFakeTimers();

const buildConversation = (id: string, ageMs: number) => ({
  summary: buildSummary({id, endedAt: Date.now() - ageMs}),
  turns: [buildDoneTurn()],
});

const launchWithAge = (ageMs: number, retentionDays: RetentionDays = 1) =>
  launchStore({
    settings: {retentionDays},
    conversations: [buildConversation('saved', ageMs)],
  });

test.each([1, 7, 30] as const)(
  'launch deletes the conversations older than %d days',
  async retentionDays => {
    const retentionMs = retentionDays * DAY_MS;
    const app = await launchStore({
      settings: {retentionDays},
      conversations: [
        buildConversation('expired', retentionMs + 1),
        buildConversation('retained', retentionMs),
      ],
    });

    expect(app.select(selectHistorySummaries)).toMatchObject([
      {id: 'retained'},
    ]);
    expect(app.getStoredKeys('history/expired')).toEqual([]);
  },
);

test('expired conversations are deleted every hour while the app is open', async () => {
  const app = await launchWithAge(22.5 * HOUR_MS);
  await advanceTime(HOUR_MS);
  expect(app.select(selectHistorySummaries)).toHaveLength(1);

  await advanceTime(HOUR_MS);
  expect(app.getStoredKeys('history/')).toEqual([]);
});

test('expired conversations are deleted on return to a suspended app', async () => {
  const app = await launchWithAge(0);
  app.lifecycle.setActive(false);
  shiftClock(2 * DAY_MS);
  app.lifecycle.setActive(true);
  await advanceTime();

  expect(app.getStoredKeys('history/')).toEqual([]);
});

test('1,000 expired conversations are deleted at once', async () => {
  const app = await launchStore({
    settings: {retentionDays: 1},
    conversations: Array.from({length: 1000}, (_, index) =>
      buildConversation(`session-${index}`, 2 * DAY_MS),
    ),
  });

  expect(app.getStoredKeys('history/')).toEqual([]);
});

test('a shorter retention applies at once', async () => {
  const app = await launchWithAge(2 * DAY_MS, 7);
  await app.dispatch(setRetentionDays(1));

  expect(app.getStoredKeys('history/')).toEqual([]);
});

test('setting the clock back deletes nothing', async () => {
  const app = await launchWithAge(-40 * DAY_MS);

  expect(app.select(selectHistorySummaries)).toHaveLength(1);
});

test('the open conversation is not deleted', async () => {
  const app = await launchConversation({
    settings: {historyEnabled: true, retentionDays: 1},
  });
  await app.speakTurn('A');
  shiftClock(2 * DAY_MS);
  await advanceTime(HOUR_MS);

  expect(app.select(selectHistorySummaries)).toHaveLength(1);
});
