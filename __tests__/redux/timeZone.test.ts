import {runInThisContext} from 'node:vm';
import {
  selectEndSummary,
  selectSideState,
} from '../../app/redux/selectors/conversation';
import {selectBalance} from '../../app/redux/selectors/entitlement';
import {selectHistorySummaries} from '../../app/redux/selectors/history';
import {chooseVoice} from '../../app/redux/thunks/consent';
import {endConversation} from '../../app/redux/thunks/session';
import {
  buildDoneTurn,
  buildPassEntitlement,
  buildSummary,
  HOUR_MS,
} from '../support/factories';
import {
  advanceTime,
  installFakeTimers,
  launchConversation,
  launchStore,
  type TestApp,
} from '../support/launchStore';

installFakeTimers();

/** Jest gives tests a copy of `process.env`, in which TZ has no effect. */
const nodeEnvironment = runInThisContext('process.env');
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

function setTimeZone(timeZone: string) {
  nodeEnvironment.TZ = timeZone;
}

async function returnInTimeZone(app: TestApp, timeZone: string) {
  const previousOffset = new Date().getTimezoneOffset();
  app.lifecycle.setActive(false);
  setTimeZone(timeZone);
  expect(new Date().getTimezoneOffset()).not.toBe(previousOffset);
  app.lifecycle.setActive(true);
  await advanceTime();
}

const buildConversation = (id: string, ageHours: number) => ({
  summary: buildSummary({id, endedAt: Date.now() - ageHours * HOUR_MS}),
  turns: [buildDoneTurn()],
});

beforeEach(() => setTimeZone('UTC'));
afterAll(() => setTimeZone(initialTimeZone));

describe.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'a change of the time zone to %s',
  timeZone => {
    test('keeps the consent and the duration of a conversation', async () => {
      const app = await launchConversation();
      app.dispatch(chooseVoice({side: 'B', voiceMode: 'temporary'}));
      await advanceTime(90_000);
      await returnInTimeZone(app, timeZone);
      expect(app.select(selectSideState, 'B').voiceMode).toBe('temporary');

      await app.dispatch(endConversation());
      expect(app.select(selectEndSummary)?.durationSeconds).toBe(90);
    });

    test('does not move the expiry of a cached pass', async () => {
      const passExpiresAt = new Date(Date.now() + HOUR_MS).toISOString();
      const app = await launchStore({
        entitlement: buildPassEntitlement({passExpiresAt}),
      });
      app.api.getEntitlement.mockResolvedValue({ok: false, problem: 'network'});
      await returnInTimeZone(app, timeZone);
      expect(app.select(selectBalance).passSeconds).toBe(2400);

      await advanceTime(HOUR_MS);
      expect(app.select(selectBalance).passSeconds).toBe(0);
    });

    test('does not move the expiry of a saved conversation', async () => {
      const app = await launchStore({
        settings: {retentionDays: 1},
        conversations: [buildConversation('saved', 23.5)],
      });
      await returnInTimeZone(app, timeZone);
      expect(app.select(selectHistorySummaries)).toHaveLength(1);

      await advanceTime(HOUR_MS);
      expect(app.select(selectHistorySummaries)).toEqual([]);
    });
  },
);

test('one day of retention is 24 hours when daylight saving time starts', async () => {
  setTimeZone('America/New_York');
  jest.setSystemTime(new Date('2027-03-14T16:00Z'));
  const app = await launchStore({
    settings: {retentionDays: 1},
    conversations: [buildConversation('saved', 23.5)],
  });

  expect(app.select(selectHistorySummaries)).toHaveLength(1);
});
