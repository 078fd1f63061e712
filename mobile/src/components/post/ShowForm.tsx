import { SHOW_LIMITS } from '@contract/showInput';
import { hostOf, type Show } from '@contract/shows';
import { type ReactNode, useRef } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { type ScrollView, View } from 'react-native';
import { useIsOnline } from '@/api/connection';
import { OverlapWarning } from '@/components/calendar/OverlapWarning';
import { Button, FormFailure, Page, Section } from '@/design-system';
import { clashQueryOf } from '@/posting/requests';
import { firstNightOf } from '@/posting/times';
import { sayDay } from '@/utils/readerWords';
import { CardPreview } from './CardPreview';
import { ScrollToField, TextEntry, useChangeEntries, useEntries } from './Entry';
import { AboutFields, TicketFields } from './extraFields';
import { FlyerField } from './FlyerField';
import { LineupField } from './LineupField';
import { RepeatFields } from './RepeatFields';
import { useIsPicking } from './usePicking';
import type { useShowForm } from './useShowForm';
import { WhenFields } from './WhenFields';
import { WhereFields } from './WhereFields';

function TitleField() {
  const change = useChangeEntries();
  const reletter = () => change(({ flyer, look }) => (flyer?.lettered && look === null ? { look: 0 } : {}));
  return (
    <TextEntry
      name="title"
      label="Title"
      placeholder="Who is playing?"
      autoCapitalize="words"
      limit={SHOW_LIMITS.title}
      onChangeText={reletter}
    />
  );
}

function Overlaps({ exceptId }: { exceptId?: string }) {
  const query = useEntries(clashQueryOf);
  return (
    <OverlapWarning
      query={query && { ...query, exceptId }}
      skipNights={useEntries(({ skipNights }) => skipNights)}
    />
  );
}

interface Props extends ReturnType<typeof useShowForm> {
  /** The show that is being edited. */
  show?: Show;
  subtitle?: string;
  /** Goes above the fields. */
  children?: ReactNode;
}

export function ShowForm({ form, submit, isBusy, failure, show, subtitle, children }: Props) {
  const isOnline = useIsOnline();
  const isPicking = useIsPicking();
  const page = useRef<ScrollView>(null);
  const fields = useRef<View>(null);
  const scrollTo = (field: View) => {
    if (fields.current) field.measureLayout(fields.current, (_x, y) => page.current?.scrollTo({ y }));
  };

  // An address that is filled in already needs no look, so the date comes before it.
  const opensWithPlace = Boolean(form.formState.defaultValues?.place);
  const where = <WhereFields hostId={show && hostOf(show)} />;
  const night = useWatch({ control: form.control, compute: firstNightOf });

  const action = isPicking ? 'Preparing your file…' : show ? 'Save' : 'Publish';
  const footer = (
    <>
      <FormFailure {...failure} />
      <Button
        label={isOnline ? action : 'Needs connection'}
        disabled={!isOnline}
        isBusy={isBusy || isPicking}
        onPress={submit}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <ScrollToField value={scrollTo}>
        <Page
          title={show ? 'Edit show' : 'Post a show'}
          subtitle={[night && sayDay(night), subtitle].filter(Boolean).join(' · ')}
          hasBack
          footer={footer}
          scrollRef={page}
        >
          <View
            ref={fields}
            collapsable={false}
            className="gap-7"
            style={{ pointerEvents: isBusy ? 'none' : 'auto' }}
          >
            <View className="gap-4">
              {children}
              <TitleField />
              <FlyerField />
            </View>
            {!opensWithPlace && where}
            <Section title="When">
              <WhenFields />
              {!show && <RepeatFields />}
              <Overlaps exceptId={show?.id} />
            </Section>
            {opensWithPlace && where}
            <CardPreview rsvpCount={show?.rsvpCount} />
            <LineupField />
            <TicketFields />
            <AboutFields />
          </View>
        </Page>
      </ScrollToField>
    </FormProvider>
  );
}
