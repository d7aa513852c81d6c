import {addDays, type Day} from '../../days';
import {PAST_TENSE} from '../cues/startCues';
import type {Message} from '../text/messages';
import type {Passage} from '../text/passages';
import {orderShownBy, type DateOrder} from './dateOrder';
import {findMentions, type Mention} from './mention';
import {readDate} from './readDate';
import {findWrittenDates} from './writtenDates';

export interface ReadDate {
  day: Day;
  /** For the likes of 04/12/2027. */
  otherReading?: Day;
  /** "Today" or "Friday", which are seldom deadlines. */
  isCasual: boolean;
}

export interface MessageDates {
  sentOn: Day | null;
  dates: Mention<ReadDate>[];
}

export function findDates(
  message: Message,
  passages: Passage[],
  today: Day,
  usualOrder: DateOrder,
): MessageDates {
  // The header's date may be in the order of whoever forwarded it.
  const order = orderShownBy([{...message, sent: ''}]) ?? usualOrder;
  const sentOn =
    findWrittenDates(message.sent)
      .filter(({value}) => value.shape !== 'casual')
      .flatMap(({value}) =>
        readDate(value, {writtenOn: today, order, lead: '', isPast: true}),
      )
      // The sender's day may be one ahead of the holder's.
      .find(day => day <= addDays(today, 1)) ?? null;
  const dates = findMentions(passages, ({text}) =>
    findWrittenDates(text),
  ).flatMap(mention => {
    const {value: written, lead} = mention;
    const [day, otherReading] = readDate(written, {
      writtenOn: sentOn ?? today,
      order,
      lead,
      isPast: PAST_TENSE.occurIn(mention.before),
    });
    return day
      ? {
          ...mention,
          value: {day, otherReading, isCasual: written.shape === 'casual'},
        }
      : [];
  });
  return {sentOn, dates};
}
