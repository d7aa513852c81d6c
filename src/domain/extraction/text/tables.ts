import {COLUMN_NAMES} from '../cues/layoutCues';

const CELL_GAP = / ?[\t|] ?| {2}/;
const LONGEST_CELL = 40;
const MOST_COLUMNS = 8;

interface Table {
  names: string[];
  rows: string[][];
  lineCount: number;
}

const hasDigit = (text: string): boolean => /\d/.test(text);

const isColumnName = (text: string): boolean =>
  text !== '' &&
  text.length <= LONGEST_CELL &&
  !/\d|[,!?]$|: /.test(text) &&
  !CELL_GAP.test(text) &&
  COLUMN_NAMES.occurIn(text);

const cellsOf = (line = ''): string[] =>
  line
    .split(CELL_GAP)
    .map(cell => cell.trim())
    .filter(cell => cell !== '');

/** A line of column names, then a line for each row. */
function readGrid(lines: string[], at: number): Table | null {
  const line = lines[at] ?? '';
  const names = hasDigit(line) || !CELL_GAP.test(line) ? [] : cellsOf(line);
  if (names.length < 2 || !names.some(isColumnName)) {
    return null;
  }
  const rows: string[][] = [];
  let lineCount = /^[-=+|:\s]+$/.test(lines[at + 1] ?? '') ? 2 : 1;
  for (; ; lineCount += 1) {
    const cells = cellsOf(lines[at + lineCount]);
    // Two columns are more often labels beside their values.
    const isLabelled = cells.length === 2 && !cells.every(hasDigit);
    if (cells.length !== names.length || !cells.some(hasDigit) || isLabelled) {
      return rows.length > 0 ? {names, rows, lineCount} : null;
    }
    rows.push(cells);
  }
}

/** A table that lost its shape when copied: one cell a line, the names first. */
function readFlattened(lines: string[], at: number): Table | null {
  let width = 0;
  while (width < MOST_COLUMNS && isColumnName(lines[at + width] ?? '')) {
    width += 1;
  }
  if (width < 2) {
    return null;
  }
  const rows: string[][] = [];
  for (let lineCount = width; ; lineCount += width) {
    const cells = lines.slice(at + lineCount, at + lineCount + width);
    if (
      cells.length < width ||
      cells.includes('') ||
      cells.filter(hasDigit).length * 2 <= width
    ) {
      return rows.length > 0
        ? {names: lines.slice(at, at + width), rows, lineCount}
        : null;
    }
    rows.push(cells);
  }
}

/** A history runs newest first when the top row's entry explains its change from the row below. */
function isNewestFirst(rows: string[][]): boolean {
  const [top = [], below = []] = rows
    .slice(0, 2)
    .map(cells => cells.map(cell => Number(cell.replace(/\D/g, ''))));
  const change = Math.abs((top.pop() ?? 0) - (below.pop() ?? 0));
  return top.includes(change) && !below.includes(change);
}

function labelledLines({names, rows}: Table): string[] {
  const isHistory =
    /^date\b/i.test(names[0] ?? '') && /balance/i.test(names.at(-1) ?? '');
  const latest = isNewestFirst(rows) ? 0 : rows.length - 1;
  return rows.flatMap((cells, row) => {
    const prefix = isHistory && row !== latest ? 'Earlier ' : '';
    return [
      '',
      ...cells.map((cell, column) => `${prefix}${names[column]}: ${cell}`),
      '',
    ];
  });
}

/** Rewrites each row of a table as a paragraph of "name: value" lines. */
export function labelTables(lines: string[]): string[] {
  const parts: (string | string[])[] = [];
  for (let at = 0; at < lines.length;) {
    const table =
      lines[at] && lines[at + 1]
        ? (readGrid(lines, at) ?? readFlattened(lines, at))
        : null;
    parts.push(table ? labelledLines(table) : (lines[at] ?? ''));
    at += table?.lineCount ?? 1;
  }
  return parts.flat();
}
