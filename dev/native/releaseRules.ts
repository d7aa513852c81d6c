export const MAX_BYTECODE_BYTES = 4_000_000;

export const inMegabytes = (bytes: number): string =>
  `${(bytes / 1_000_000).toFixed(2)} MB`;

/** Every reason why a bundle may not ship. */
export const releaseFaults = (
  sources: readonly string[],
  bytecodeBytes: number,
): string[] => [
  ...sources
    .filter(source => /^(dev|test)\//.test(source))
    .map(source => `the release bundle holds ${source}`),
  ...(bytecodeBytes > MAX_BYTECODE_BYTES
    ? [`the bytecode is over ${inMegabytes(MAX_BYTECODE_BYTES)}`]
    : []),
];
