import {useState} from 'react';

/** Keeps a screen's subject on show while the screen leaves because that subject is gone. */
export function useLastKnown<Value extends object>(
  value: Value | undefined,
): Value | undefined {
  const [last, setLast] = useState(value);
  if (value && value !== last) {
    setLast(value);
  }
  return value ?? last;
}
