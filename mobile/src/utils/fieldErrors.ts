import { type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { describeFailure, RequestFailure } from '@/api/failures';

/**
 * Puts the server's field errors beside their fields. Whatever has no field on this form becomes
 * `formState.errors.root`. `renamed` maps the server's name for a field to the form's, where they differ.
 */
export function putFailureOnForm<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
  renamed: Partial<Record<string, FieldPath<Values>>> = {},
): void {
  const values = form.getValues();
  const isOnForm = (name: string): name is FieldPath<Values> => name in values;
  const refused = Object.entries(error instanceof RequestFailure ? error.fields : {});
  const homeless = refused.length === 0 ? [describeFailure(error)] : [];

  refused.forEach(([path, message], position) => {
    const [field = path] = path.split('.');
    const name = renamed[field] ?? (isOnForm(field) ? field : undefined);
    if (name) form.setError(name, { message }, { shouldFocus: position === 0 });
    else homeless.push(message);
  });
  if (homeless.length > 0) form.setError('root', { message: homeless.join('\n') });
}
