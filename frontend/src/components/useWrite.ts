import { useMutation } from '@tanstack/react-query';
import { describeError } from '../data/request-error';
import { useFeedback } from './Feedback';

export function useErrorToast() {
  const { showToast } = useFeedback();
  return (error: unknown) => showToast({ message: describeError(error), isError: true });
}

/**
 * Runs a write, tracks whether it is pending and shows its failure in a toast.
 * Writes that share a `queueName` run one at a time, in order.
 */
export function useWrite<Input = void>(
  write: (input: Input) => Promise<unknown>,
  { queueName }: { queueName?: string } = {},
) {
  const { mutate, isPending } = useMutation({
    mutationFn: write,
    onError: useErrorToast(),
    scope: queueName ? { id: queueName } : undefined,
  });
  return { run: (input: Input) => mutate(input), isPending };
}
