import { DEFAULT_START } from '@contract/nights';
import type { Clock, Day } from '@contract/time';
import { lightFormat } from 'date-fns/lightFormat';
import { View } from 'react-native';
import { FieldFrame, inputBox, joinClasses, RoundButton } from '@/design-system';
import { useNow } from '@/hooks/useNow';
import { DayOrClockInput } from '@/platform/DayOrClockInput';

export const FIELD_ROW = 'flex-row flex-wrap gap-3';
/** Two to a row, or one on a narrow phone. */
export const HALF_ROW = 'min-w-36 flex-1';

interface Props<Value> {
  label: string;
  value: Value | null;
  onChange: (value: Value) => void;
  /** Makes the field optional: it gets a button that empties it. */
  onClear?: () => void;
  /** Where the picker opens while the field is empty. */
  suggested?: Value;
  error?: string;
  hint?: string;
  className?: string;
}

function PickerField({
  error,
  hint,
  className,
  ...input
}: Props<string> & { mode: 'date' | 'time'; suggested: string }) {
  const { label, value, onClear } = input;
  return (
    <FieldFrame label={label} error={error} hint={hint} className={className}>
      <View
        className={joinClasses(inputBox({ hasError: Boolean(error) }), 'web:focus-within:border-accent-ink')}
      >
        <DayOrClockInput {...input} />
        {onClear && Boolean(value) && (
          <RoundButton
            icon="x"
            label={`Clear ${label}`}
            variant="bare"
            tone="muted"
            className="-ml-3 -mr-4"
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}

export function DateField({ suggested, ...field }: Props<Day>) {
  const today = useNow((now) => lightFormat(now, 'yyyy-MM-dd'));
  return <PickerField mode="date" suggested={suggested ?? today} {...field} />;
}

export function TimeField({ suggested = DEFAULT_START, ...field }: Props<Clock>) {
  return <PickerField mode="time" suggested={suggested} {...field} />;
}
