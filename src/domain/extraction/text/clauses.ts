const CLAUSE_BREAK = /[,;] |: (?=an? |your )| (?:and|but|so|because) /i;

export const firstClause = (text: string): string =>
  text.split(CLAUSE_BREAK, 1)[0] ?? '';

export const lastClause = (text: string): string =>
  text.split(CLAUSE_BREAK).at(-1) ?? '';
