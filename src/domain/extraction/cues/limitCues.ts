import {anyOf, cueTable, phrases} from './cueTable';
import {HELD, REVERTS} from './moneyWords';

const ENDING = `(?:expir|laps|forfeit|disappear|vanish)\\w*, exp, void,
  validity, (?:runs?|ran|running) out, goes away, ${REVERTS},
  (?:drops?|falls?) off, times out, resets?, stops? working,
  (?:be|is|are|gets?) (?:removed|withdrawn|wiped|lost|gone|deactivated),
  lose (?:it|them), deadline, cut-?off,
  (?:last|final) (?:\\w+ )?(?:day|date|chance)(?! of (?:work|employment))`;

/** Before a day: does something end then? */
export const LIMIT_BEFORE_DAY = cueTable([
  {
    role: 'start',
    weight: -4,
    reach: 1,
    words: `
      (?:not|\\w+n't) (?!expire|lapse|end|close|run)(?:\\w+ ){1,3}(?:until|till|before)`,
  },
  {
    role: 'end',
    weight: 5,
    reach: 4,
    words: `(?:valid|good) (?:until|till?|through|thru|to|up ?to|after), ^thru,
      ${anyOf(ENDING)} after`,
  },
  {role: 'end', weight: 5, reach: 8, words: ENDING},
  {
    role: 'moved',
    weight: 6,
    reach: 1,
    words: `(?:extend|prolong|push|mov(?!\\w+ to))(?:ed|ing) (?:\\S+ ){0,9}(?:to|until|through),
      given you until`,
  },
  {
    role: 'limit',
    weight: 3,
    reach: 5,
    words: `by, until, till?, through, thru, before,
      (?:later|latest) (?:than|on), up ?to, prior to, between now and, ends?,
      ended, ending(?! in| \\d), closes?, shuts,
      finishes, ceases, (?:runs?|lasts?) to, latest, due`,
  },
  {
    role: 'limit',
    weight: 3,
    reach: 0,
    words: 'valid, redeemable, usable, within',
  },
  {role: 'limit', weight: 2, reach: 1, words: 'after, past, beyond'},
  // Whatever money does on a day ("it goes stale on"), it is most likely ending.
  {
    role: 'limit',
    weight: 2,
    reach: 0,
    words: `
      on(?<=(?:\\bit|plan year|${HELD}) (?!was |is |has |${anyOf(ENDING)}|ends|closes|stops)[a-z]+s (?:[a-z]+ ){0,3}on)`,
  },
  {
    role: 'start',
    weight: -4,
    reach: 2,
    words: `from(?! your), since, as of, start\\w*, begin\\w*, opens?, issued?,
      dated, placed, purchased, ordered, delivered, added, activated, effective,
      sent`,
  },
]);

export const HAPPENS_ON = phrases(`
  (?:will|\\w+'ll) (?!be |start|begin|open|arrive|appear|become (?:av|act|valid))(?:[a-z]+ ){1,4}on\\W*$`);

export const LIMIT_AFTER_DAY = phrases(`
  ^\\W*(?:\\w+ )?(?:is|will be) (?:the|your) (?:\\w+ )?(?:last|final|deadline|cut-?off|expir\\w+),
  ^\\W*(?:at the latest|deadline|expir(?:y|ation)(?!:| date:)|is when)`);

/** Before a length of time: does something last that long? */
export const LIMIT_BEFORE_PERIOD = cueTable([
  {
    role: 'limit',
    weight: 3,
    reach: 3,
    words: 'within, inside, during, have, has, got, gives? you',
  },
  {
    role: 'end',
    weight: 4,
    reach: 4,
    words: `
      (?:${anyOf(ENDING)}|valid|lasts?)(?: for| in| after| within| period)?(?: up to| a period of)?,
      (?:good|active) for`,
  },
  {
    role: 'wait',
    weight: -6,
    reach: 1,
    words:
      'at least, allow, takes?(?: up to)?, every, (?:the|in) (?:last|past), about',
  },
  {
    role: 'limit',
    weight: 2,
    reach: 2,
    words: `for, in, after, up to, next, window, policy, period, lifetime,
      duration, over, returns`,
  },
]);

export const LIMIT_AFTER_PERIOD = cueTable([
  {role: 'counted', weight: 3, reach: 0, words: 'from, after, starting'},
  {
    role: 'wait',
    weight: -8,
    reach: 1,
    words:
      'ago, before, prior, ahead, in advance, notice, warranty, guarantee (?:expires|ends|runs), of inactivity, subscription, plan',
  },
  {role: 'limit', weight: 2, reach: 3, words: 'returns?, window, trial'},
  {
    role: 'limit',
    weight: 2,
    reach: 1,
    words: 'left, remaining, grace, refund, money-back, validity, to',
  },
]);
