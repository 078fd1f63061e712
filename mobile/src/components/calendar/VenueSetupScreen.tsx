import { type Me, meChangesSchema } from '@contract/accounts';
import { DEFAULT_START } from '@contract/nights';
import type { Place } from '@contract/places';
import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import * as z from 'zod';
import { useChangeMe } from '@/api/accountQueries';
import { AgeLimitField } from '@/components/fields/AgeLimitField';
import { TimeField } from '@/components/fields/dateFields';
import { AddressField } from '@/components/places/AddressField';
import {
  Button,
  ChoiceGroup,
  FormFailure,
  FormTextField,
  goBack,
  Page,
  Section,
  showToast,
} from '@/design-system';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { useMe } from '@/store/sessionStore';

const KINDS = [
  {
    value: 'public',
    label: 'A public venue',
    hint: 'Bands can pick your address, and your public pages give it.',
  },
  {
    value: 'home',
    label: 'A home',
    hint: 'Signed-in people see the address on your shows. Public pages give only the town, and it is never suggested to others.',
  },
  { value: 'roaming', label: 'No fixed address', hint: 'You give each show its own address.' },
] as const;

const setupSchema = meChangesSchema
  .pick({ placeId: true, usualStartTime: true, ageLimit: true, website: true, accessNote: true })
  .required()
  .extend({
    kind: z.enum(
      KINDS.map(({ value }) => value),
      'Say where you host shows',
    ),
  })
  .refine(({ kind, placeId }) => kind === 'roaming' || placeId, {
    path: ['placeId'],
    error: 'Pick the address from the suggestions',
  })
  .transform(({ kind, placeId, ...usual }) => ({
    ...usual,
    placeId: kind === 'roaming' ? null : placeId,
    addressIsPublic: kind === 'public',
  }));

function kindOf({ place, addressIsPublic, usualStartTime }: Me) {
  if (place) return addressIsPublic ? 'public' : 'home';
  return usualStartTime ? 'roaming' : undefined;
}

function VenueForm() {
  const me = useMe();
  const [place, setPlace] = useState(me.place);
  const form = useForm({
    resolver: zodResolver(setupSchema),
    defaultValues: {
      kind: kindOf(me),
      placeId: me.placeId,
      usualStartTime: me.usualStartTime ?? DEFAULT_START,
      ageLimit: me.ageLimit,
      website: me.website ?? '',
      accessNote: me.accessNote,
    },
  });
  const { control } = form;
  const kind = useController({ control, name: 'kind' });
  const placeId = useController({ control, name: 'placeId' });
  const start = useController({ control, name: 'usualStartTime' });
  const ageLimit = useController({ control, name: 'ageLimit' });

  const { allowLeaving } = useLeaveGuard(form.formState.isDirty);
  const { submit, isBusy, failure } = useSubmit(form, useChangeMe(), () => {
    allowLeaving();
    goBack();
    showToast('Venue details saved');
  });

  function pick(picked: Place) {
    // The venue's own entry among the suggestions only stands for the address that is saved already.
    const address = picked.venueId === me.id ? me.place : picked;
    setPlace(address);
    placeId.field.onChange(address?.placeId ?? null);
  }

  const footer = (
    <>
      <FormFailure {...failure} />
      <Button label="Save" isBusy={isBusy} onPress={submit} />
    </>
  );
  return (
    <Page hasBack title="Venue details" footer={footer}>
      <Section title="Where" className="gap-4">
        <ChoiceGroup
          label="You host shows at"
          options={KINDS}
          value={kind.field.value}
          onChange={kind.field.onChange}
          error={kind.fieldState.error?.message}
          hint={KINDS.find(({ value }) => value === kind.field.value)?.hint}
        />
        {kind.field.value !== 'roaming' && (
          <AddressField
            label="Address"
            address={place?.address}
            approximate={place?.approximate}
            error={placeId.fieldState.error?.message}
            onPick={pick}
          />
        )}
      </Section>
      <Section title="New shows start from" className="gap-4">
        <TimeField label="Usual start time" value={start.field.value} onChange={start.field.onChange} />
        <AgeLimitField value={ageLimit.field.value} onChange={ageLimit.field.onChange} />
      </Section>
      <Section title="For visitors" className="gap-4">
        <FormTextField
          control={control}
          name="website"
          label="Website (optional)"
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="accessNote"
          label="Access note (optional)"
          hint="Steps, lifts, toilets, parking, or how to find the door."
          multiline
        />
      </Section>
    </Page>
  );
}

export function VenueSetupScreen() {
  return useMe().accountType === 'venue' ? <VenueForm /> : <Redirect href="/" />;
}
