import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

/** The state of a button's asynchronous action that is not itself an API write. */
export function useAction(action: () => Promise<unknown>) {
  const isRunningRef = useRef(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => action().finally(() => (isRunningRef.current = false)),
  });

  function runAction(): void {
    // `isPending` changes only with the next render, which a second tap can precede.
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutate();
  }

  return { runAction, isPending, error };
}
