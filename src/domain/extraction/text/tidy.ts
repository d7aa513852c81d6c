import {toAsciiDigits} from '../../money/readNumber';

const ENTITIES = new Map(
  Object.entries({
    amp: '&',
    apos: "'",
    copy: '©',
    dollar: '$',
    euro: '€',
    gt: '>',
    lt: '<',
    mdash: '-',
    middot: '·',
    nbsp: ' ',
    ndash: '-',
    pound: '£',
    quot: '"',
    rsquo: "'",
    thinsp: ' ',
    yen: '¥',
  }),
);

type Rewrites = readonly (readonly [RegExp, string])[];

const MARKUP: Rewrites = [
  [/<\/?(?:br|p|div|tr|li|h\d|table)(?:\s[^<>]{0,500})?\/?>/gi, '\n'],
  [/<\/t[dh]>/gi, '\t'],
  [/<\/?[a-z]{1,8}(?:\s[^<>]{0,500})?>/gi, ''],
  [/\[(?:image|logo|cid)\b[^[\]\n]{0,100}\]/gi, ''],
  [/[<(]?https?:\/\/[^\s<>()]*[^\s<>().,][>)]?/gi, ''],
  [/[*_[\]]+/g, ''],
  [/\.{4,}| \.{2,3} /g, ' '],
];

const PUNCTUATION: Rewrites = [
  [/[‘’ʼ]/g, "'"],
  [/[“”]/g, '"'],
  [/—/g, ' - '],
  [/[‐-–−〜]/g, '-'],
  [/[【】]/g, ' '],
  [/[\u2028\u2029]/g, '\n'],
];

const INVISIBLE =
  /\p{Cf}|\u034f|\ufe0f|\ufffc|(?!©)\p{Extended_Pictographic}/gu;

const rewrite = (text: string, rewrites: Rewrites): string =>
  rewrites.reduce((done, [from, to]) => done.replace(from, to), text);

function plainLineEnds(text: string): string {
  const plain = text.replace(/\r\n?/g, '\n').trim();
  // Some programs double every line end when copying.
  const isDoubled = plain.includes('\n\n\n\n') && !/[^\n]\n[^\n]/.test(plain);
  return isDoubled ? plain.replace(/\n\n/g, '\n') : plain;
}

const decodeEntities = (text: string): string =>
  text.replace(
    /&(?:#(x[\da-f]{1,5}|\d{1,6})|([a-z]{2,8}));/gi,
    (_, code, name) =>
      code
        ? String.fromCodePoint(Number(`0${code}`))
        : (ENTITIES.get(name.toLowerCase()) ?? ''),
  );

// A mail copied from "view source" is still in its transport encoding.
function decodeQuotedPrintable(text: string): string {
  if (!/[=](?:20\n|3D|C2=A|E2=8)|quoted-printable/.test(text)) {
    return text;
  }
  return text
    .replace(/[=]\n(?:>+ ?)?/g, '')
    .replace(/(?:=[\dA-F]{2}){1,120}/g, bytes => {
      try {
        return decodeURIComponent(bytes.replace(/[=]/g, '%'));
      } catch {
        return bytes;
      }
    });
}

// Most of a mail is ASCII, so only the other runs pay for Unicode's tables.
const plainCharacters = (text: string): string =>
  text
    .normalize('NFC')
    .replace(/[^\t\n -~]+/g, run =>
      rewrite(
        toAsciiDigits(run.replace(INVISIBLE, '').normalize('NFKC')),
        PUNCTUATION,
      ),
    );

/** Leaves the words and the layout: no markup, links or invisible characters. */
export function tidy(text: string): string {
  const decoded = decodeEntities(decodeQuotedPrintable(plainLineEnds(text)));
  return rewrite(plainCharacters(decoded), MARKUP).replace(/[ \t]{3,}/g, '\t');
}
