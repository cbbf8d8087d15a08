import {subHours} from 'date-fns/subHours';
import type {ConversationSummary} from '../types/history';
import type {RetentionDays} from '../types/settings';

/** Returns the `summaries` that ended more than `retentionDays` before `now`. */
export function findExpiredSummaries(
  summaries: ConversationSummary[],
  retentionDays: RetentionDays,
  now: number,
): ConversationSummary[] {
  // Unlike calendar days, hours do not depend on the time zone.
  const cutoff = subHours(now, 24 * retentionDays).getTime();
  return summaries.filter(({endedAt}) => endedAt < cutoff);
}
