import {isThisYear} from 'date-fns/isThisYear';
import {isToday} from 'date-fns/isToday';
import {isYesterday} from 'date-fns/isYesterday';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../context/ServicesContext';
import {getPrimarySubtag} from '../utils/languages';

const MILLISECONDS_PER_MINUTE = 60_000;

/** Returns formatters for the owner's language, in the phone's regional variant of it. */
export function useFormatters() {
  const {t, i18n} = useTranslation();
  const {device} = useServices();

  return useMemo(() => {
    const locale =
      device
        .getLanguageTags()
        .find(tag => getPrimarySubtag(tag) === i18n.language) ?? i18n.language;

    return {
      formatDate: (timestamp: number) =>
        new Date(timestamp).toLocaleDateString(locale, {
          year: 'numeric',
          month: 'long',
          day: 'numeric',
        }),

      /** Returns "Today", "Yesterday" or, for example, "Monday, March 8". */
      formatDay(timestamp: number): string {
        if (isToday(timestamp)) {
          return t('history.today');
        }
        if (isYesterday(timestamp)) {
          return t('history.yesterday');
        }
        const day = new Date(timestamp).toLocaleDateString(locale, {
          weekday: 'long',
          year: isThisYear(timestamp) ? undefined : 'numeric',
          month: 'long',
          day: 'numeric',
        });
        return day[0].toUpperCase() + day.slice(1);
      },

      /** Returns the start time and the length, for example "10:05 AM · 13 min". */
      formatTimeSpan({
        startedAt,
        endedAt,
      }: {
        startedAt: number;
        endedAt: number;
      }): string {
        const time = new Date(startedAt).toLocaleTimeString(locale, {
          hour: 'numeric',
          minute: '2-digit',
        });
        const minutes = Math.max(
          1,
          Math.round((endedAt - startedAt) / MILLISECONDS_PER_MINUTE),
        );
        return `${time} · ${t('history.minutes', {minutes})}`;
      },

      formatPrice: ({
        amountCents,
        currency,
      }: {
        amountCents: number;
        currency: string;
      }) =>
        (amountCents / 100).toLocaleString(locale, {
          style: 'currency',
          currency,
        }),
    };
  }, [device, i18n.language, t]);
}
