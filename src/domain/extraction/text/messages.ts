/** One mail of a thread or a forward. */
export interface Message {
  /** 0 is the newest. */
  age: number;
  sender: string;
  subject: string;
  /** The text that says when it was sent. */
  sent: string;
  lines: string[];
  /** Not the issuer's word: a note above a forward, or the holder's side of a thread. */
  isHearsay: boolean;
}

type Header = Partial<Pick<Message, 'sender' | 'subject' | 'sent'>>;

interface Opening {
  header: Header;
  lineCount: number;
}

const HEADER_LINE =
  /^(?:(from|d[ae]|von|van)|(subject|objet|oggetto|betreff|ass?unto|onderwerp)|(dat[ae]|sent|datum|gesendet|envoyé|fecha)|to|cc|bcc|[aà]|an|aan|para|reply-to|importance|attachments|mime-version|message-id|(?:x|content)-[\w-]{1,30}) ?:\s*(.*)/i;
const NAME_AND_ADDRESS = /^[^<>:]{1,80}<[^<>@ ]{1,64}@[^<> ]{1,80}>/;
const ATTRIBUTION =
  /^On (.{6,60}\d(?: ?[ap]\.?m\.?)?),? ([^\d\s].{0,140}) wrote:$/i;
const FORWARD_MARK = /^(?:-{2,20} ?|begin )forwarded message/i;
const FORWARD_SUBJECT = /^(?:fwd?|tr|wg):/i;
const LONGEST_HEADER = 20;
const LONGEST_FIELD = 300;

function readHeaderBlock(lines: string[], at: number): Opening | null {
  const header: Header = {};
  // Some programs put an empty line after each field.
  const step = lines[at + 1] === '' ? 2 : 1;
  let lineCount = 0;
  for (; lineCount < LONGEST_HEADER; lineCount += step) {
    const [line, sender, subject, sent, value] =
      HEADER_LINE.exec(lines[at + lineCount] ?? '') ?? [];
    if (!line || line.length > LONGEST_FIELD) {
      break;
    }
    if (sender || subject || sent) {
      header[sender ? 'sender' : subject ? 'subject' : 'sent'] ??= value;
    }
  }
  // Further down, or below "To:", "From:" may be an airport or the giver of a gift.
  const isHeader =
    at === 0 && !/^to:/i.test(lines[0] ?? '')
      ? lineCount > 0
      : header.sender?.includes('@') ||
        (header.subject && (header.sender ?? header.sent));
  return isHeader ? {header, lineCount} : null;
}

/** "On Monday, Ann wrote:", which mail programs wrap like any other line. */
function readAttribution(lines: string[], at: number): Opening | null {
  if (!/^on /i.test(lines[at] ?? '')) {
    return null;
  }
  const lineCount = lines[at]?.endsWith(':') ? 1 : 2;
  const line = lines.slice(at, at + lineCount).join(' ');
  const [, sent, sender] = ATTRIBUTION.exec(line) ?? [];
  return sender ? {header: {sender, sent}, lineCount} : null;
}

/** Copied from a webmail page, the sender and the time come without labels. */
function readWebmailHeader(lines: string[], at: number): Opening | null {
  const [sender] =
    (lines[at]?.includes('@') && NAME_AND_ADDRESS.exec(lines[at])) || [];
  if (!sender) {
    return null;
  }
  const timeAt = lines
    .slice(at, at + 4)
    .findIndex(line =>
      /^.{0,32}\d:\d\d.{0,24}$/.test(line.replace(sender, '')),
    );
  const sent = timeAt < 0 ? '' : lines[at + timeAt];
  return {header: {sender, sent}, lineCount: Math.max(timeAt, 0) + 1};
}

const startMessage = (age: number, header: Header): Message => ({
  age,
  sender: '',
  subject: '',
  sent: '',
  lines: [],
  isHearsay: false,
  ...header,
});

// A person's address has their name before the @, and a company's has it after.
function isPerson(sender: string): boolean {
  const [, name = '', mailbox = '', domain = ''] =
    /^([^<]*)<([^@]*)@(.*)/.exec(sender.toLowerCase()) ?? [];
  const words = name.match(/[a-z]{2,}/g) ?? [];
  return (
    words.some(word => mailbox.includes(word)) &&
    !words.some(word => word.length > 2 && domain.includes(word))
  );
}

function markPeople(messages: Message[]): Message[] {
  const hasCompany = messages.some(
    ({sender}) => sender !== '' && !isPerson(sender),
  );
  return messages.map(message =>
    hasCompany && isPerson(message.sender)
      ? {...message, isHearsay: true}
      : message,
  );
}

/** Newest first, without quote marks. */
export function splitMessages(text: string): Message[] {
  const lines = text
    .replace(/^[> \t]+/gm, '')
    .trim()
    .split('\n')
    .map(line => line.trimEnd());
  const messages: Message[] = [];
  let current = startMessage(0, {});
  for (let at = 0; at < lines.length;) {
    const line = lines[at] ?? '';
    const opening =
      line === ''
        ? null
        : (readHeaderBlock(lines, at) ??
          readAttribution(lines, at) ??
          readWebmailHeader(lines, at));
    if (opening) {
      if (at > 0) {
        current.isHearsay ||= FORWARD_SUBJECT.test(current.subject);
        messages.push(current);
      }
      current = startMessage(messages.length, opening.header);
    } else if (FORWARD_MARK.test(line)) {
      messages.push({...current, isHearsay: true});
      current = startMessage(messages.length, {});
    } else {
      current.lines.push(line);
    }
    at += opening?.lineCount ?? 1;
  }
  return markPeople([...messages, current]);
}
