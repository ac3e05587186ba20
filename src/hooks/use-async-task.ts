import { useRef, useState } from 'react';

export type AsyncTask<Input, Result> = {
  /** Never rejects. Resolves to undefined if the task failed or was already running. */
  submit(input: Input): Promise<Result | undefined>;
  isPending: boolean;
  error: Error | undefined;
  clearError(): void;
};

/** Runs a task that the user starts, one at a time. The result is returned and never stored. */
export function useAsyncTask<Input = void, Result = void>(
  runTask: (input: Input) => Promise<Result>,
): AsyncTask<Input, Result> {
  // The second tap of a double tap can arrive before `isPending` has rendered.
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<Error>();

  async function submit(input: Input): Promise<Result | undefined> {
    if (isRunningRef.current) return undefined;
    isRunningRef.current = true;
    setIsPending(true);
    setError(undefined);
    const result = await runTask(input).catch((taskError: Error) => {
      setError(taskError);
      return undefined;
    });
    isRunningRef.current = false;
    setIsPending(false);
    return result;
  }

  return { submit, isPending, error, clearError: () => setError(undefined) };
}
