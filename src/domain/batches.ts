export const batchesOf = <Entry>(
  entries: readonly Entry[],
  size: number,
): Entry[][] =>
  Array.from({length: Math.ceil(entries.length / size)}, (_, index) =>
    entries.slice(index * size, (index + 1) * size),
  );
