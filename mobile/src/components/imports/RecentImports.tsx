import type { ImportSummary } from '@contract/imports';
import { View } from 'react-native';
import { useRecentImports } from '@/api/importQueries';
import { Button, ListRow, Section } from '@/design-system';
import { confirmUndo } from './confirmUndo';
import { sayMoment, sayOutcome } from './importWords';
import { openPreview } from './sourceSheets';

function RecentImport({ id, name, status, outcome, createdAt }: ImportSummary) {
  const when = sayMoment(createdAt);
  if (!outcome)
    return <ListRow title={name} detail={`Not applied yet · ${when}`} onPress={() => openPreview({ id })} />;
  if (status === 'undone') return <ListRow title={name} tone="muted" detail={`Undone · ${when}`} />;
  const undo = outcome.created > 0 && (
    <Button
      label="Undo"
      aria-label={`Undo ${name}`}
      variant="secondary"
      size="compact"
      onPress={() => confirmUndo(id, outcome.created)}
    />
  );
  return <ListRow title={name} detail={`${sayOutcome(outcome) || 'No changes'} · ${when}`} trailing={undo} />;
}

export function RecentImports() {
  const imports = useRecentImports().data?.imports ?? [];
  if (imports.length === 0) return null;
  return (
    <Section title="Recent imports">
      <View>
        {imports.map((summary) => (
          <RecentImport key={summary.id} {...summary} />
        ))}
      </View>
    </Section>
  );
}
