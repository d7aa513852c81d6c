import {strings} from '@constants/languages';
import {formatMoney} from '@domain/money/formatMoney';
import type {PlanInput} from '@domain/reminders/plan';
import {DAYS_BEFORE} from '@domain/reminders/reminder';

/** A lock screen may show these, so the note and reference code stay out. */
export const reminderWording = (locale: string): PlanInput['wording'] => ({
  reminder: (
    {kind, title, merchant, amountMinor, currency},
    offset,
    daysLeft = DAYS_BEFORE[offset],
  ) => ({
    title: strings.reminders.headline(
      formatMoney({amountMinor, currency}, locale),
      kind,
      daysLeft,
    ),
    body: merchant ? `${title} · ${merchant}` : title,
  }),
  notice: strings.reminders.notice,
});
