import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { putFailureOnForm } from '@/utils/fieldErrors';

interface Saving<Output> {
  mutate: (values: Output, callbacks: { onSuccess?: () => void; onError: (error: unknown) => void }) => void;
  isPending: boolean;
  error: unknown;
}

/** Joins a form to the mutation that saves it. Spread `failure` on a `FormFailure`. */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  saving: Saving<NoInfer<Output>>,
  onSaved?: () => void,
) {
  const submit = () => {
    if (saving.isPending) return;
    void form.handleSubmit((values) =>
      saving.mutate(values, { onSuccess: onSaved, onError: (error) => putFailureOnForm(form, error) }),
    )();
  };
  const failure = { message: form.formState.errors.root?.message, cause: saving.error, onRetry: submit };
  return { submit, isBusy: saving.isPending, failure };
}
