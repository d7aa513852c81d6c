/** Far cheaper than `expect`, which matters over millions of checks. */
export function must(holds: unknown, promise: string, evidence?: unknown) {
  if (!holds) {
    throw new Error(`Broken: ${promise}\n${JSON.stringify(evidence) ?? ''}`);
  }
}
