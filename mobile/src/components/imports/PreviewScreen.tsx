import type { ImportPreview, ImportRow } from '@contract/imports';
import { countWords } from '@contract/showWords';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { hasFailureCode } from '@/api/failures';
import { usePreview } from '@/api/importQueries';
import { BlankState, FailedState, GUTTER, Page, Pill, RoundButton, Skeleton, Text } from '@/design-system';
import { ApplyFooter } from './ApplyFooter';
import { ColumnsSheet } from './ColumnsSheet';
import { CorrectionSheet } from './CorrectionSheet';
import { MissingLine, RowLine, SeriesLine } from './PreviewLineKinds';
import { filtersOf, linesOf, type PreviewLine, type RowFilter } from './previewLines';
import { PreviewQuestions } from './PreviewQuestions';
import type { SetTicks, Ticks } from './ticks';

function OpenPreview({ preview }: { preview: ImportPreview }) {
  const [ticks, setTicks] = useState<Ticks>(new Map());
  const [chosenFilter, setFilter] = useState<RowFilter>('all');
  const [openSeriesId, setOpenSeriesId] = useState<string>();
  const [correcting, setCorrecting] = useState<ImportRow>();
  const [showsColumns, setShowsColumns] = useState(false);

  const filters = useMemo(() => filtersOf(preview), [preview]);
  const filter = filters.some(({ value }) => value === chosenFilter) ? chosenFilter : 'all';
  const lines = useMemo(() => linesOf(preview, filter, openSeriesId), [preview, filter, openSeriesId]);
  const onTick: SetTicks = (ids, isTicked) =>
    setTicks((before) => new Map([...before, ...ids.map((id) => [id, isTicked] as const)]));
  const openColumns = () => setShowsColumns(true);

  function drawLine({ item: { key, ...line } }: { item: PreviewLine }) {
    switch (line.kind) {
      case 'heading':
        return (
          <View className="pb-1 pt-5">
            <Text variant="section">{line.title}</Text>
            {Boolean(line.hint) && (
              <Text variant="label" weight="regular">
                {line.hint}
              </Text>
            )}
          </View>
        );
      case 'missing':
        return <MissingLine show={line.show} ticks={ticks} onTick={onTick} />;
      case 'series':
        return (
          <SeriesLine
            {...line}
            ticks={ticks}
            onTick={onTick}
            onToggle={() => setOpenSeriesId(line.isOpen ? undefined : line.id)}
          />
        );
      case 'row':
        return <RowLine row={line.row} ticks={ticks} onTick={onTick} onCorrect={setCorrecting} />;
    }
  }

  const unlisted =
    preview.outsideWindow > 0
      ? `${countWords(preview.outsideWindow, 'row')} not listed: past, or more than a year ahead.`
      : undefined;
  return (
    <Page
      hasBack
      title="Preview"
      subtitle={preview.name}
      scrolls={false}
      actions={
        preview.columns.length > 0 && <RoundButton icon="columns" label="Columns" onPress={openColumns} />
      }
      footer={<ApplyFooter preview={preview} ticks={ticks} />}
    >
      {filters.length > 2 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} className="shrink-0 grow-0">
          <View role="radiogroup" aria-label="Rows to list" className="flex-row gap-2 px-5 pb-1">
            {filters.map(({ value, label, count }) => (
              <Pill
                key={value}
                role="radio"
                label={`${label} ${count}`}
                isSelected={value === filter}
                onPress={() => setFilter(value)}
              />
            ))}
          </View>
        </ScrollView>
      )}
      <FlashList
        key={filter}
        data={lines}
        renderItem={drawLine}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        tabIndex={0}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingVertical: 12 }}
        ListHeaderComponent={<PreviewQuestions preview={preview} ticks={ticks} onOpenColumns={openColumns} />}
        ListEmptyComponent={<BlankState icon="calendar" title="No coming dates" message={unlisted} />}
        ListFooterComponent={
          lines.length > 0 && unlisted ? (
            <Text variant="caption" className="py-4 text-center">
              {unlisted}
            </Text>
          ) : null
        }
      />
      {correcting && (
        <CorrectionSheet preview={preview} row={correcting} onClose={() => setCorrecting(undefined)} />
      )}
      {showsColumns && <ColumnsSheet preview={preview} onClose={() => setShowsColumns(false)} />}
    </Page>
  );
}

function Unavailable({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const action = { label: 'See your imports', onPress: () => router.dismissTo('/bring') };
  if (hasFailureCode(error, 'already_applied'))
    return <BlankState icon="check" title="Applied already" action={action} />;
  if (hasFailureCode(error, 'not_found')) {
    return (
      <BlankState
        icon="clock"
        title="This preview has expired"
        message="Import the file again."
        action={action}
      />
    );
  }
  return <FailedState error={error} onRetry={onRetry} />;
}

export function PreviewScreen({ id }: { id: string }) {
  const { data, error, refetch } = usePreview(id);
  if (data) return <OpenPreview key={id} preview={data} />;
  return (
    <Page hasBack title="Preview">
      {error ? (
        <Unavailable error={error} onRetry={refetch} />
      ) : (
        [1, 2, 3, 4, 5].map((row) => <Skeleton key={row} className="h-12" />)
      )}
    </Page>
  );
}
