import {TELLING_WORD} from '../cues/moneyWords';
import type {Message} from './messages';

const BLOCK_LENGTH = 1_500;
const READ_FROM_EACH_END = 8_000;
// Up to the end of a sentence, else of a word.
const PIECE = /\S.{0,999}(?:[.!?](?= )|$)|\S.{0,999}(?= )|\S{1,999}/g;

interface Block {
  message: Message;
  lines: string[];
  length: number;
}

/** Text copied from a web page may have lost its line breaks. */
const piecesOf = (line: string): string | string[] =>
  line.length > BLOCK_LENGTH ? (line.match(PIECE) ?? []) : line;

function blocksOf(message: Message): Block[] {
  const {sender, subject, sent} = message;
  const headerLength = sender.length + subject.length + sent.length;
  let block: Block = {message, lines: [], length: headerLength};
  const blocks = [block];
  for (const line of message.lines.flatMap(piecesOf)) {
    if (block.length > BLOCK_LENGTH) {
      block = {message, lines: [], length: 0};
      blocks.push(block);
    }
    block.lines.push(line);
    block.length += line.length + 1;
  }
  return blocks;
}

/** Blocks that say something new about money, and their neighbours. */
function tellingBlocks(blocks: Block[]): Block[] {
  const seen = new Set<string>();
  const tellers = blocks.map(({message, lines}) => {
    const known = seen.size;
    lines
      .filter(line => TELLING_WORD.test(line))
      .forEach(line => seen.add(line));
    return seen.size > known ? message : null;
  });
  return blocks.filter(
    ({message}, at) =>
      at === 0 || tellers.slice(at - 1, at + 2).includes(message),
  );
}

function firstFew(blocks: Block[]): Block[] {
  let read = 0;
  return blocks.filter(({length}) => {
    read += length;
    return read - length < READ_FROM_EACH_END;
  });
}

/**
 * Cuts a long thread down to where it speaks of money: the latest word on it is
 * at the top, and the mail that began it at the bottom. A usual mail is left whole.
 */
export function skim(messages: Message[]): Message[] {
  const blocks = messages.flatMap(blocksOf);
  if (
    blocks.reduce((sum, {length}) => sum + length, 0) <=
    2 * READ_FROM_EACH_END
  ) {
    return messages;
  }
  const telling = tellingBlocks(blocks);
  const kept = new Set([
    ...firstFew(telling),
    ...firstFew([...telling].reverse()),
  ]);
  const linesByMessage = new Map<Message, string[]>();
  for (const {message, lines} of telling.filter(block => kept.has(block))) {
    linesByMessage.set(
      message,
      (linesByMessage.get(message) ?? []).concat(lines),
    );
  }
  return [...linesByMessage].map(([message, lines]) => ({...message, lines}));
}
