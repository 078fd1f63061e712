import { type Correction, correctionSchema, type ImportPreview, type ImportRow } from '@contract/imports';
import { nightOf } from '@contract/nights';
import type { Place } from '@contract/places';
import { countWords } from '@contract/showWords';
import { clockOf } from '@contract/time';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { changePreview } from '@/api/importCalls';
import { usePreviewCall } from '@/api/importQueries';
import { DateField, TimeField } from '@/components/fields/dateFields';
import { AddressField } from '@/components/places/AddressField';
import { Button, FormFailure, FormTextField, Sheet, SwitchRow } from '@/design-system';
import { askToDiscard } from '@/hooks/useLeaveGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { useMe } from '@/store/sessionStore';
import { sayStart } from './importWords';

const valuesOf = ({ id, title, startsAtLocal, timeTba, venueName }: ImportRow): Correction => ({
  rowId: id,
  title,
  night: startsAtLocal ? nightOf(startsAtLocal) : undefined,
  clock: startsAtLocal && !timeTba ? clockOf(startsAtLocal) : null,
  venueName: venueName || undefined,
  placeId: undefined,
  isSeparate: false,
});

/** Only what was changed is sent, since a corrected field no longer follows the file. */
function changesTo(row: ImportRow, values: Correction): Correction {
  const before: Record<string, unknown> = valuesOf(row);
  return {
    ...Object.fromEntries(Object.entries(values).filter(([name, value]) => value !== before[name])),
    rowId: row.id,
  };
}

const sharesPlace = (row: ImportRow, other: ImportRow) =>
  other.id !== row.id &&
  other.listedPlace === row.listedPlace &&
  (row.listedPlace !== undefined || other.needs === 'place');

interface Props {
  preview: ImportPreview;
  row: ImportRow;
  onClose: () => void;
}

export function CorrectionSheet({ preview, row, onClose }: Props) {
  const home = useMe().place;
  const [place, setPlace] = useState<Place>();
  const [movesOthers, setMovesOthers] = useState(true);
  const others = place ? preview.rows.filter((other) => sharesPlace(row, other)) : [];
  const [changesSeries, setChangesSeries] = useState(false);
  const otherDates = preview.rows.filter(
    ({ id, seriesId }) => seriesId && seriesId === row.seriesId && id !== row.id,
  );

  const form = useForm({ resolver: zodResolver(correctionSchema), defaultValues: valuesOf(row) });
  const {
    control,
    formState: { isDirty },
  } = form;
  const night = useController({ control, name: 'night' });
  const clock = useController({ control, name: 'clock' }).field;
  const placeId = useController({ control, name: 'placeId' });
  const isSeparate = useController({ control, name: 'isSeparate' }).field;

  const saving = usePreviewCall((values: Correction) => {
    const moved = movesOthers ? others.map(({ id }) => ({ rowId: id, placeId: values.placeId })) : [];
    const changes = changesTo(row, values);
    const repeated = changesSeries
      ? otherDates.map(({ id }) => ({ ...changes, rowId: id, night: undefined }))
      : [];
    return changePreview(preview.id, { corrections: [changes, ...moved, ...repeated] });
  });
  const { submit, isBusy, failure } = useSubmit(form, saving, onClose);

  const address = (
    <>
      <AddressField
        label="Address"
        address={place?.address ?? row.address ?? (row.listedPlace ? undefined : home?.address)}
        approximate={(place ?? row).approximate}
        error={placeId.fieldState.error?.message}
        onPick={(picked) => {
          setPlace(picked);
          placeId.field.onChange(picked.placeId);
        }}
      />
      {others.length > 0 && (
        <SwitchRow
          title={`Use it for ${countWords(others.length, 'other row')}`}
          detail={row.listedPlace ? `Also at “${row.listedPlace}”` : 'Also without a place'}
          value={movesOthers}
          onChange={setMovesOthers}
        />
      )}
    </>
  );
  const footer = (
    <>
      <FormFailure {...failure} />
      <Button label="Save" isBusy={isBusy} onPress={submit} />
    </>
  );
  return (
    <Sheet
      isOpen
      title="Correct this row"
      subtitle={(row.needs && row.problem) ?? undefined}
      onClose={async () => (!isDirty || (await askToDiscard())) && onClose()}
      footer={footer}
    >
      {row.needs === 'place' && address}
      <FormTextField control={control} name="title" label="Title" />
      <DateField
        label="Night of"
        value={night.field.value ?? null}
        onChange={night.field.onChange}
        error={night.fieldState.error?.message}
      />
      <TimeField
        label="Start time"
        value={clock.value ?? null}
        hint={clock.value ? undefined : 'Without one, the show reads Time TBA.'}
        onChange={clock.onChange}
        onClear={() => clock.onChange(null)}
      />
      <FormTextField control={control} name="venueName" label="Venue name" />
      {row.needs !== 'place' && address}
      {otherDates.length > 0 && (
        <SwitchRow
          title={`Change ${countWords(otherDates.length, 'other date')} too`}
          detail="Each date of the series keeps its own night."
          value={changesSeries}
          onChange={setChangesSeries}
        />
      )}
      {row.was && (
        <SwitchRow
          title="This is a different show"
          detail={`Adds it, and leaves “${row.was.title}” on ${sayStart(row.was)} as it is.`}
          value={isSeparate.value ?? false}
          onChange={isSeparate.onChange}
        />
      )}
    </Sheet>
  );
}
