import { useCallback, useEffect, useRef, useState } from 'react';

export type LoadState<Value> =
  { status: 'loading' } | { status: 'failed'; error: unknown } | { status: 'loaded'; value: Value };

export interface AsyncValue<Value> {
  state: LoadState<Value>;
  /** Starts loading. The previous value stays until the new one arrives. */
  load: () => void;
}

/** `loadValue` must be memoised. Its `signal` aborts on a newer load and on unmount. */
export function useAsyncValue<Value>(
  loadValue: (signal: AbortSignal) => Promise<Value>,
): AsyncValue<Value> {
  const [state, setState] = useState<LoadState<Value>>({ status: 'loading' });
  const controller = useRef<AbortController>(null);

  const load = useCallback(() => {
    controller.current?.abort();
    controller.current = new AbortController();
    const { signal } = controller.current;
    loadValue(signal).then(
      (value) => signal.aborted || setState({ status: 'loaded', value }),
      (error: unknown) => signal.aborted || setState({ status: 'failed', error }),
    );
  }, [loadValue]);

  useEffect(() => () => controller.current?.abort(), []);
  return { state, load };
}

/** Like `useAsyncValue`, and loads on mount and whenever `loadValue` changes. */
export function useLoadedValue<Value>(
  loadValue: (signal: AbortSignal) => Promise<Value>,
): AsyncValue<Value> {
  const asyncValue = useAsyncValue(loadValue);
  const { load } = asyncValue;
  useEffect(() => load(), [load]);
  return asyncValue;
}
