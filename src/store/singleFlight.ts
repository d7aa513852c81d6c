/** Calls made while the task is under way share its answer and do not start it again. */
export function singleFlight<Value>(
  task: () => Promise<Value>,
): () => Promise<Value> {
  let underWay: Promise<Value> | null = null;
  return () => {
    underWay ??= task().finally(() => {
      underWay = null;
    });
    return underWay;
  };
}
