import { isGoingAhead, type ShowDetail } from '@contract/shows';
import { View } from 'react-native';
import { useReportSheet } from '@/components/reports/ReportSheet';
import { ListRow, RoundButton, Section, showFailure, Text } from '@/design-system';
import { useNow } from '@/hooks/useNow';
import { useMe } from '@/store/sessionStore';
import { openLink, shareShow } from '@/utils/links';
import { FlyerStage } from './FlyerStage';
import { Gallery } from './Gallery';
import { PlanControls } from './PlanControls';
import { ShowFacts } from './ShowFacts';
import { LineupSection, PosterSection, VenueSection } from './ShowSections';

export function ShowDetailScreen({ show }: { show: ShowDetail }) {
  const isMine = useMe().id === show.ownerId;
  const isOpen = useNow((now) => isGoingAhead(show, now));
  const { openReport, reportSheet } = useReportSheet({ targetType: 'show', targetId: show.id }, show.title);
  const share = show.status !== 'hidden' && (
    <RoundButton
      icon="share"
      label="Share"
      variant="floating"
      onPress={() => shareShow(show).catch(showFailure)}
    />
  );
  return (
    <FlyerStage show={show} action={share} footer={<PlanControls show={show} />}>
      <ShowFacts show={show} />
      <LineupSection show={show} />
      {show.description !== '' && (
        <Section title="About">
          <Text selectable>{show.description}</Text>
        </Section>
      )}
      <Gallery show={show} />
      <VenueSection show={show} />
      <PosterSection show={show} />
      <View className="border-t border-line pt-2">
        {isOpen && (
          <ListRow
            icon="download"
            title="Add to calendar"
            onPress={() => openLink(`/s/${show.id}/event.ics`)}
          />
        )}
        {!isMine && <ListRow icon="flag" title="Report" onPress={openReport} />}
        {reportSheet}
      </View>
    </FlyerStage>
  );
}
