import { MAX_NOTE_LENGTH, newReportSchema, REPORT_REASONS, type ReportSubject } from '@contract/reports';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { isOnline } from '@/api/connection';
import { unanswered } from '@/api/failures';
import { useSendReport } from '@/api/reportQueries';
import {
  Button,
  ChoiceGroup,
  FormFailure,
  FormTextField,
  Sheet,
  showFailure,
  showToast,
} from '@/design-system';
import { askToDiscard } from '@/hooks/useLeaveGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { REASON_LABELS } from './reasonLabels';

const REASONS = REPORT_REASONS.map((value) => ({ value, label: REASON_LABELS[value] }));

function ReportSheet({
  subject,
  name,
  onClose,
}: {
  subject: ReportSubject;
  name: string;
  onClose: () => void;
}) {
  const form = useForm({ resolver: zodResolver(newReportSchema), defaultValues: { ...subject, note: '' } });
  const { submit, isBusy, failure } = useSubmit(form, useSendReport(), () => {
    onClose();
    showToast('Report sent. A moderator will review it');
  });
  const leave = async () => {
    if (!isBusy && (!form.getValues('note')?.trim() || (await askToDiscard()))) onClose();
  };
  const footer = (
    <>
      <FormFailure {...failure} />
      <Button label="Send report" isBusy={isBusy} onPress={submit} />
    </>
  );
  return (
    <Sheet isOpen title="Report" subtitle={name} onClose={leave} footer={footer}>
      <Controller
        control={form.control}
        name="reason"
        render={({ field, fieldState }) => (
          <ChoiceGroup
            label="Reason"
            options={REASONS}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="note"
        label="Note (optional)"
        hint="Only moderators see your report."
        limit={MAX_NOTE_LENGTH}
        multiline
      />
    </Sheet>
  );
}

export function useReportSheet(subject: ReportSubject, name: string) {
  const [isOpen, setOpen] = useState(false);
  return {
    openReport: () => (isOnline() ? setOpen(true) : showFailure(unanswered('offline'))),
    reportSheet: isOpen && <ReportSheet subject={subject} name={name} onClose={() => setOpen(false)} />,
  };
}
