import { type ComponentProps, createContext, type ReactNode, use } from 'react';
import { type ControllerRenderProps, useController, useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { TextField } from '@/design-system';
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

interface Props<Name extends keyof Entries> {
  name: Name;
  className?: string;
  children: (error: string | undefined, field: ControllerRenderProps<Entries, Name>) => ReactNode;
}

/** The first field with an error is scrolled to the top. Focus alone could leave its message under the footer. */
export function Entry<Name extends keyof Entries>({ name, className, children }: Props<Name>) {
  const scrollTo = use(ScrollToField);
  const { field, fieldState } = useController<Entries, Name>({ name });
  return (
    <View
      collapsable={false}
      className={className}
      ref={(view) => void (view && field.ref({ focus: () => scrollTo(view) }))}
    >
      {children(fieldState.error?.message, field)}
    </View>
  );
}

type TextName = { [Name in keyof Entries]: Entries[Name] extends string ? Name : never }[keyof Entries];

export function TextEntry({
  name,
  onChangeText,
  ...input
}: ComponentProps<typeof TextField> & { name: TextName }) {
  return (
    <Entry name={name}>
      {(error, { value, onChange }) => (
        <TextField
          {...input}
          value={value}
          error={error}
          onChangeText={(text) => {
            onChange(text);
            onChangeText?.(text);
          }}
        />
      )}
    </Entry>
  );
}
