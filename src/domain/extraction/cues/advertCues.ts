import {phrases} from './cueTable';
import {AMOUNT, HELD} from './moneyWords';

/** Money that the reader could get or save, and doesn't hold. */
export const ADVERT =
  phrases(`\\d{1,9} ?%? off(?!\\)), \\d{1,3} ?% (?:back|extra|discount),
    (?<!of |final |for )sale(?! date| items?|:? \\d), deals?, contest,
    offers? (?:ends?|expires?|valid|is|good|runs|closes|available|applies),
    (?:special|bank|limited|exclusive|this|welcome|intro\\w*) offers?,
    limited[ -]time, promotion (?:ends|valid|runs), campaign, sweepstakes,
    giveaway, prize draw, win(?! you| over| back), (?:chance|shot) (?:at|of),
    while (?:supplies|stocks) last, entries, survey, sponsor\\w*,
    (?:refer|invite|introduce|tell) (?:a |your )?friends?,
    for (?:each|every) friend,
    (?:get|earn|save|receive|enjoy) (?:\\S+ ){0,3}(?:up to|an extra),
    save ${AMOUNT},
    (?:^|and |could |can |they'll )(?:get|earn|score|snag|unlock|grab) (?:an? |up to )?${AMOUNT},
    statement credit,
    (?:buy|spend|give) (?:an? |over )?${AMOUNT}[^.]{0,50}(?:get|receive|earn|we'll (?:add|throw|give)),
    (?:get|earn|receive) [^.]{0,60}(?:when you|for every|with every|if you),
    (?:when|after|if) you (?:open|join|sign up|apply for|subscribe|refer|spend ${AMOUNT} in),
    (?:(?<!reduced |down )from|start(?:s|ing)?(?: at)?) (?:just |only )?[$£€] ?[\\d,.]{1,12}(?![\\d,.]* to),
    as low as, for (?:only|just) ${AMOUNT}, new (?:customers|members|arrivals|card(?:member|holder)s?),
    apply (?:now|today), apr(?=:| is| of), no interest, financing, for example,
    pre-?order (?:now|by), also (?:bought|like(?! you| to)),
    gift (?:cards|vouchers|certificates) (?:are (?:now )?available|make|come in),
    give the gift,
    (?:buy|send|give|order) (?:him |her |them |someone )?an? (?:\\S+ ){0,2}(?:e-?)?gift`);

/** Money that is the reader's already, whatever else the passage sells. */
export const OWNERSHIP = phrases(`
  your (?!next|first|friend)(?:\\S+ ){0,4}(?:${HELD}|balance) (?:of|is|has|was|will|expir\\w+|must|worth|can),
  your ${AMOUNT} (?:\\S+ ){0,3}${HELD}, you(?:'ve| have)? (?:earned|won),
  you(?:'ve| have| still have) (?:got |\\w+ed )?(?:an? )?${AMOUNT} (?:\\S+ ){0,4}${HELD},
  we(?:'ve| have) (?:added|issued|credited), (?:given|sent) you,
  here(?:'s| is) (?:an? )?${AMOUNT} (?:\\S+ ){0,3}${HELD},
  (?:order |grand |sub)total, ^total, ${HELD} (?:expires|is valid),
  return (?:by|window), be returned, returns`);

export const SMALL_PRINT =
  /^(?:terms|t&c|(?:the )?(?:fine|small) print|faq|frequently asked|common questions|legal|p\.?s\b|©)/i;
