/** Remembers every answer. For costly things with few variants, such as formatters. */
export function memoize<Args extends (string | number)[], Value>(
  make: (...args: Args) => Value,
): (...args: Args) => Value {
  const made = new Map<string, Value>();
  return (...args) => {
    const key = args.join('|');
    const value = made.get(key) ?? make(...args);
    made.set(key, value);
    return value;
  };
}

/** Remembers the last answer, so the same arguments give the very same object. */
export function memoizeLast<Args extends unknown[], Value>(
  make: (...args: Args) => Value,
): (...args: Args) => Value {
  let last: {args: Args; value: Value} | undefined;
  return (...args) => {
    if (!last?.args.every((arg, index) => arg === args[index])) {
      last = {args, value: make(...args)};
    }
    return last.value;
  };
}
