/** What a rule or an action gives back: a value, or the name of what stopped it. */
export type Result<Value, Problem> =
  {ok: true; value: Value} | {ok: false; problem: Problem};

export const succeed = <Value>(value: Value): Result<Value, never> => ({
  ok: true,
  value,
});

export const fail = <const Problem>(
  problem: Problem,
): Result<never, Problem> => ({ok: false, problem});
