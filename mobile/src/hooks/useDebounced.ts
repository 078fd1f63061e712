import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 300;

/** The value as it was when it last stopped changing. */
export function useDebounced<Value>(value: Value, delayMs = TYPING_PAUSE_MS): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settled;
}
