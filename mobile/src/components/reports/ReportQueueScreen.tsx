import type { QueuedReport } from '@contract/reports';
import { useOpenReports } from '@/api/reportQueries';
import { LoadedList } from '@/components/lists/LoadedList';
import { BlankState, goBack, Page } from '@/design-system';
import { useMe } from '@/store/sessionStore';
import { type CaseReports, ReportCase } from './ReportCase';

function casesOf(reports: QueuedReport[]): CaseReports[] {
  const cases = new Map<string, CaseReports>();
  for (const report of reports)
    if (!cases.get(report.targetId)?.push(report)) cases.set(report.targetId, [report]);
  return [...cases.values()];
}

function OpenCases() {
  const queue = useOpenReports();
  return (
    <LoadedList
      source={queue}
      data={casesOf(queue.data?.pages.flatMap((page) => page.reports) ?? [])}
      keyExtractor={([first]) => first.id}
      // The key keeps a recycled row from carrying on with another case's verdict.
      renderItem={({ item }) => <ReportCase key={item[0].id} reports={item} />}
      blank={
        <BlankState
          icon="check-circle"
          title="No open reports"
          message="Reported shows and accounts wait here for review."
          action={{ label: 'Check again', onPress: queue.refetch }}
        />
      }
    />
  );
}

export function ReportQueueScreen() {
  const { isModerator } = useMe();
  return (
    <Page title="Report Queue" hasBack scrolls={false}>
      {isModerator ? (
        <OpenCases />
      ) : (
        <BlankState icon="lock" title="For moderators only" action={{ label: 'Go back', onPress: goBack }} />
      )}
    </Page>
  );
}
