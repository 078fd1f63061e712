import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { type Entries, entriesSchema } from '@/posting/entries';
import { withPicturesUploaded } from '@/posting/pictures';
import { checkEntries, FIELD_OF } from '@/posting/problems';
import { putFailureOnForm } from '@/utils/fieldErrors';

interface Handlers {
  onChange: (entries: Entries) => void;
  /** Gets entries that are valid, with every picture uploaded. */
  save: (entries: Entries, refill: (entries: Entries) => void) => Promise<void>;
}

export function useShowForm(defaultValues: Entries, { onChange, save }: Handlers) {
  const form = useForm({ defaultValues, resolver: checkEntries });
  const { errors } = form.formState;
  const isSubmitting = useRef(false);

  const saving = useMutation({
    mutationFn: async (entries: Entries) => save(await withPicturesUploaded(entries), form.reset),
    onError: (error) => putFailureOnForm(form, error, FIELD_OF),
  });

  const noteChange = useEffectEvent(() => {
    // The form changes its values in place, and parsing copies them.
    onChange(entriesSchema.parse(form.getValues()));
    // One field's change can mend another's error, as an earlier start does a wrong end.
    const marked = entriesSchema.keyof().options.filter((name) => errors[name]);
    if (marked.length > 0) void form.trigger(marked);
  });
  useEffect(() => form.subscribe({ formState: { values: true }, callback: () => noteChange() }), [form]);

  async function submit() {
    // A second tap can come before the button is drawn as busy.
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    Keyboard.dismiss();
    await form.handleSubmit((entries) => saving.mutateAsync(entries).catch(() => undefined))();
    isSubmitting.current = false;
  }

  const failure = { message: errors.root?.message, cause: saving.error, onRetry: submit };
  return { form, submit, isBusy: saving.isPending, failure };
}
