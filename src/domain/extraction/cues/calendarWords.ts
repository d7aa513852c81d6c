export const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t(?:ember)?)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';

export const WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day';

export const SHORT_WEEKDAY = '(?:mon|tues?|wed|thu(?:rs?)?|fri|sat|sun)';

export const ORDINAL_WORD =
  '(?:(?:twenty|thirty)[ -])?(?:first|second|third|(?:four|fif|six|seven|eigh|nin|ten|eleven|twelf|[a-z]{3,5}teen|twentie|thirtie)th)';

/** Where 04/12 is in April. Everywhere else it is in December. */
export const MONTH_FIRST_REGIONS =
  'US AS GU MP PR VI CA PH JP CN KR TW HU'.split(' ');
