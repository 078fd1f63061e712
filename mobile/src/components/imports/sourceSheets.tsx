import { type ImportPreview, newLinkSchema, pastedRowsSchema } from '@contract/imports';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import { linkCalendar, previewPasted } from '@/api/importCalls';
import { usePreviewCall } from '@/api/importQueries';
import { Button, FormFailure, FormTextField, Sheet, Text } from '@/design-system';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSubmit } from '@/hooks/useSubmit';

export const openPreview = ({ id }: { id: string }): void => router.push(`/bring/${id}`);

/** These sheets stay mounted, so that what was typed outlives closing them. */
interface Props {
  isOpen: boolean;
  onClose: () => void;
}

interface SourceProps<Values extends FieldValues> extends Props {
  title: string;
  form: UseFormReturn<Values, unknown, Values>;
  call: (values: Values) => Promise<ImportPreview>;
  children: ReactNode;
}

function SourceSheet<Values extends FieldValues>({ form, call, ...sheet }: SourceProps<Values>) {
  useLeaveGuard(form.formState.isDirty);
  const { submit, isBusy, failure } = useSubmit(form, usePreviewCall(call), (preview?: ImportPreview) => {
    form.reset();
    sheet.onClose();
    if (preview) openPreview(preview);
  });
  const footer = (
    <>
      <FormFailure {...failure} />
      <Button label="Preview" isBusy={isBusy} onPress={submit} />
    </>
  );
  return <Sheet {...sheet} footer={footer} />;
}

export function PasteSheet(props: Props) {
  const form = useForm({ resolver: zodResolver(pastedRowsSchema), defaultValues: { text: '' } });
  return (
    <SourceSheet {...props} title="Paste rows" form={form} call={previewPasted}>
      <FormTextField
        control={form.control}
        name="text"
        label="Rows"
        hint="Copy them from your spreadsheet, with the header row if it has one."
        placeholder={'Date, Time, Title\n12 March, 8pm, The Otters'}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        style={{ height: 180 }}
      />
    </SourceSheet>
  );
}

export function LinkSheet(props: Props) {
  const form = useForm({ resolver: zodResolver(newLinkSchema), defaultValues: { url: '' } });
  return (
    <SourceSheet {...props} title="Link a calendar" form={form} call={linkCalendar}>
      <FormTextField
        control={form.control}
        name="url"
        label="Calendar address"
        hint="No other user ever sees it."
        placeholder="https:// or webcal://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Text>
        In Google Calendar’s settings it is the “Secret address in iCal format”. In Outlook, iCloud or
        WordPress, look for Publish, Subscribe or an .ics link.
      </Text>
    </SourceSheet>
  );
}
