// Runs the Paste email screen's extractor on a file. See docs/extraction.md.
import {readFileSync} from 'node:fs';
import {parseArgs} from 'node:util';
import * as v from 'valibot';
import {dayOf} from '@domain/days';
import {extract, MAX_EMAIL_LENGTH} from '@domain/extraction';
import {formatAmount} from '@domain/money/formatMoney';
import {CurrencySchema, DaySchema} from '@domain/schemas';

const USAGE =
  'Usage: npm run -s extract -- FILE [--today YYYY-MM-DD] [--locale en-US] [--currency USD]';

const CaseSchema = v.object({
  id: v.union([v.string(), v.number()]),
  text: v.string(),
  today: DaySchema,
  locale: v.string(),
  deviceCurrency: CurrencySchema,
});

const EXPECTED: Record<string, string> = {
  today: 'a day such as 2027-03-14',
  deviceCurrency: 'a supported currency code such as USD',
};

const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);

/** Names the place in any error that the step throws. */
function at<Value>(place: string, step: () => Value): Value {
  try {
    return step();
  } catch (error) {
    throw new Error(`${place}: ${messageOf(error)}`);
  }
}

function answer(input: unknown): string {
  const parsed = v.safeParse(CaseSchema, input);
  if (!parsed.success) {
    const field = v.getDotPath(parsed.issues[0]) ?? '';
    throw new Error(`"${field}" must be ${EXPECTED[field] ?? 'a string'}`);
  }
  const {id, text, ...context} = parsed.output;
  const result = extract(text, context);
  if (!result.ok) {
    throw new Error(`the text is over ${MAX_EMAIL_LENGTH} characters`);
  }
  const {money, expiry, merchant, kind} = result.value;
  const day = expiry.chosen?.day;
  return JSON.stringify({
    id,
    amount: money.chosen && formatAmount(money.chosen, 'en-US'),
    currency: money.chosen?.currency ?? null,
    expiresOn: day && day >= context.today ? day : null,
    merchant: merchant.chosen,
    kind,
  });
}

function run(): string[] {
  const now = new Date();
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      today: {
        type: 'string',
        default: dayOf(now.getFullYear(), now.getMonth() + 1, now.getDate()),
      },
      locale: {type: 'string', default: 'en-US'},
      currency: {type: 'string', default: 'USD'},
    },
  });
  const [file] = positionals;
  if (!file || positionals.length > 1) {
    throw new Error(USAGE);
  }
  const defaults = {
    today: values.today,
    locale: values.locale,
    deviceCurrency: values.currency,
  };
  const text = at(`Can't read ${file} as UTF-8 text`, () =>
    new TextDecoder('utf-8', {fatal: true}).decode(readFileSync(file)),
  );
  if (!/\.jsonl$/i.test(file)) {
    return [at(file, () => answer({...defaults, id: 'email', text}))];
  }
  return text
    .split('\n')
    .flatMap((line, index) =>
      line.trim() === ''
        ? []
        : at(`${file}, line ${index + 1}`, () =>
            answer({...defaults, id: index + 1, ...JSON.parse(line)}),
          ),
    );
}

try {
  run().forEach(line => console.log(line));
} catch (error) {
  console.error(messageOf(error));
  process.exitCode = 1;
}
