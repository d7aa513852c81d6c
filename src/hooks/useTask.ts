import {useRef, useState} from 'react';

/** Wraps a task so that a second tap does nothing while the first is at work. */
export function useTask<Args extends unknown[]>(
  task: (...args: Args) => Promise<unknown>,
): [run: (...args: Args) => Promise<void>, isBusy: boolean] {
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsBusy(true);
    try {
      await task(...args);
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return [run, isBusy];
}
