import type { ImportPreview } from '@contract/imports';
import { SHEET_FIELD_LABELS, type SheetColumn, type SheetField, sheetFieldSchema } from '@contract/sheets';
import { useState } from 'react';
import { View } from 'react-native';
import { useChangePreview } from '@/api/importQueries';
import { Button, ChoiceGroup, ListRow, Sheet, showFailure, Spinner, Text } from '@/design-system';

const FIELD_OPTIONS = sheetFieldSchema.options.map((value) => ({ value, label: SHEET_FIELD_LABELS[value] }));
const LONGEST_SAMPLES = 70;

function saySamples({ samples }: SheetColumn) {
  const text = samples.join(' · ') || 'Empty';
  return text.length > LONGEST_SAMPLES ? `${text.slice(0, LONGEST_SAMPLES)}…` : text;
}

export function ColumnsSheet({ preview, onClose }: { preview: ImportPreview; onClose: () => void }) {
  const [open, setOpen] = useState<SheetColumn>();
  const { mutate, isPending, variables } = useChangePreview(preview.id);

  if (open) {
    const choose = (field: SheetField) => {
      mutate({ mapping: { [open.name]: field } }, { onError: showFailure });
      setOpen(undefined);
    };
    return (
      <Sheet
        key="one"
        isOpen
        title={open.name}
        subtitle={saySamples(open)}
        onClose={() => setOpen(undefined)}
      >
        <ChoiceGroup label="This column holds" options={FIELD_OPTIONS} value={open.field} onChange={choose} />
      </Sheet>
    );
  }
  return (
    <Sheet
      isOpen
      title="Columns"
      subtitle="Your choices are remembered for next time."
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <View>
        {preview.columns.map((column, position) => (
          <ListRow
            key={position}
            title={column.name}
            detail={saySamples(column)}
            aria-label={`${column.name}: ${SHEET_FIELD_LABELS[column.field]}`}
            onPress={() => setOpen(column)}
            trailing={
              isPending && variables.mapping?.[column.name] ? (
                <Spinner />
              ) : (
                <Text
                  variant="label"
                  weight="semibold"
                  tone={column.field === 'ignore' ? 'muted' : 'accent'}
                  className="max-w-[40%] text-right"
                >
                  {SHEET_FIELD_LABELS[column.field]}
                </Text>
              )
            }
          />
        ))}
      </View>
    </Sheet>
  );
}
