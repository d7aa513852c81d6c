import {useMemo} from 'react';
import {strings} from '@constants/languages';
import {daysBetween, type Day, type TimeOfDay} from '@domain/days';
import {formatDay, formatTime, type DayStyle} from '@domain/formatDays';
import {URGENT_DAYS} from '@domain/items/ledger';
import type {Money} from '@domain/money/currencies';
import {
  formatAmount,
  formatCount,
  formatMoney,
} from '@domain/money/formatMoney';
import {useAppState} from './useStore';

export interface Format {
  locale: string;
  today: Day;
  money(money: Money): string;
  amount(money: Money): string;
  day(day: Day, style: DayStyle): string;
  /** "Mar 14", with the year when it is not this one. */
  briefDay(day: Day): string;
  time(time: TimeOfDay): string;
  days(count: number): string;
  countdown(expiresOn: Day): {
    text: string;
    figure: string;
    unit?: string;
    isUrgent: boolean;
  };
}

function formatFor(locale: string, today: Day): Format {
  const days = (count: number): string =>
    `${formatCount(count, locale)} ${strings.countdown.unit(count)}`;
  return {
    locale,
    today,
    money: money => formatMoney(money, locale),
    amount: money => formatAmount(money, locale),
    day: (day, style) => formatDay(day, style, locale),
    briefDay: day =>
      formatDay(
        day,
        day.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium',
        locale,
      ),
    time: time => formatTime(time, locale),
    days,
    countdown(expiresOn) {
      const left = daysBetween(today, expiresOn);
      const isUrgent = left <= URGENT_DAYS;
      return left <= 0
        ? {
            text: strings.countdown.today,
            figure: strings.countdown.today,
            isUrgent,
          }
        : {
            text: days(left),
            figure: formatCount(left, locale),
            unit: strings.countdown.unit(left),
            isUrgent,
          };
    },
  };
}

/** Writes amounts, days and times in the phone's locale. */
export function useFormat(): Format {
  const locale = useAppState(state => state.locale);
  const today = useAppState(state => state.today);
  return useMemo(() => formatFor(locale, today), [locale, today]);
}
