import { calendarQuerySchema } from '@contract/calendars';
import { type Href, router } from 'expo-router';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useRequests } from '@/api/calendarQueries';
import { LinkedCalendarNews } from '@/components/imports/LinkedCalendar';
import { ListRow, Page, RoundButton, Sheet } from '@/design-system';
import { useMe } from '@/store/sessionStore';
import { MonthView } from './MonthView';
import { PublishSheet } from './PublishSheet';
import { CornerCount } from './RequestCount';
import { SetupInvitation } from './SetupInvitation';
import { useMonthPages } from './useMonthPages';

function RequestsButton() {
  const count = useRequests().data?.count;
  return (
    <View>
      <RoundButton
        icon="inbox"
        label={count ? `Requests, ${count} waiting` : 'Requests'}
        onPress={() => router.push('/requests')}
      />
      <CornerCount count={count} className="-right-0.5 -top-0.5" />
    </View>
  );
}

/** A link may name a month to turn to, as an import does for the shows that it made. */
export function CalendarScreen({ linkedMonth }: { linkedMonth?: string }) {
  const me = useMe();
  const pages = useMonthPages(me.id);
  const { turnTo } = pages;
  useEffect(() => {
    const month = calendarQuerySchema.safeParse({ month: linkedMonth }).data?.month;
    if (!month) return;
    turnTo(month);
    router.setParams({ month: undefined });
  }, [linkedMonth, turnTo]);

  const isVenue = me.accountType === 'venue';
  const [sheet, setSheet] = useState<'tools' | 'publish'>();
  const close = () => setSheet(undefined);
  const leaveFor = (path: Href) => {
    close();
    router.push(path);
  };

  const actions = (
    <>
      <RequestsButton />
      <RoundButton icon="more-horizontal" label="Calendar tools" onPress={() => setSheet('tools')} />
    </>
  );
  return (
    <Page title="Calendar" actions={actions}>
      <SetupInvitation />
      <LinkedCalendarNews />
      <MonthView pages={pages} />
      <Sheet isOpen={sheet === 'tools'} title="Calendar tools" onClose={close}>
        <View>
          <ListRow
            icon="download"
            title="Import a calendar"
            detail="From a spreadsheet, a calendar file or a link"
            onPress={() => leaveFor('/bring')}
          />
          {isVenue && (
            <>
              <ListRow
                icon="rss"
                title="Publish your calendar"
                detail="Subscribe link, public page and embed line"
                onPress={() => setSheet('publish')}
              />
              <ListRow
                icon="home"
                title="Venue details"
                detail="Address, usual start time and age limit"
                onPress={() => leaveFor('/venue/setup')}
              />
            </>
          )}
        </View>
      </Sheet>
      {sheet === 'publish' && <PublishSheet isMine venueId={me.id} onClose={close} />}
    </Page>
  );
}
