import { createContext, type ReactNode, use } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FormTextField, type FormTextFieldProps } from '@/design-system';
import { type Entries, entriesSchema } from '@/posting/entries';

export const ScrollToField = createContext<(field: View) => void>(() => undefined);

/** Renders again only when the answer changes. */
export function useEntries<Answer>(compute: (entries: Entries) => Answer): Answer {
  return useWatch({ control: useFormContext<Entries>().control, compute });
}

export function useChangeEntries() {
  const form = useFormContext<Entries>();
  return (change: Partial<Entries> | ((entries: Entries) => Partial<Entries>)) => {
    const changes = typeof change === 'function' ? change(form.getValues()) : change;
    for (const name of entriesSchema.keyof().options) {
      const value = changes[name];
      if (value !== undefined) form.setValue(name, value);
    }
  };
}

interface Props {
  name: keyof Entries;
  className?: string;
  children: (error: string | undefined) => ReactNode;
}

/** A field that takes no typing. Where a text field with the first error gets the focus, this is scrolled to. */
export function Entry({ name, className, children }: Props) {
  const scrollTo = use(ScrollToField);
  const { field, fieldState } = useController<Entries>({ name });
  return (
    <View
      collapsable={false}
      className={className}
      ref={(view) => void (view && field.ref({ focus: () => scrollTo(view) }))}
    >
      {children(fieldState.error?.message)}
    </View>
  );
}

export function TextEntry(props: Omit<FormTextFieldProps<Entries, Entries>, 'control'>) {
  return <FormTextField control={useFormContext<Entries>().control} {...props} />;
}
