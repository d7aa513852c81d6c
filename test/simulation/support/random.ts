/** The same seed gives the same choices on every machine. */
export function seededRandom(seed: number) {
  /* eslint-disable no-bitwise */
  const scramble = (bits: number) => {
    const once = Math.imul(bits ^ (bits >>> 16), 0x45d9f3b);
    const twice = Math.imul(once ^ (once >>> 16), 0x45d9f3b);
    return (twice ^ (twice >>> 16)) >>> 0;
  };
  /* eslint-enable no-bitwise */
  let counter = scramble(seed);
  const fraction = () => scramble(++counter) / 2 ** 32;
  /** Both ends are included. */
  const between = (low: number, high: number) =>
    low + Math.floor(fraction() * (high - low + 1));
  const pick = <Choice>(choices: readonly Choice[]) =>
    choices[between(0, choices.length - 1)];

  return {
    between,
    pick,
    chance: (odds: number) => fraction() < odds,
    weighted: (weights: Record<string, number>): string =>
      pick(
        Object.entries(weights).flatMap(([name, weight]) =>
          Array(weight).fill(name),
        ),
      ),
  };
}

export type Random = ReturnType<typeof seededRandom>;
