import { isPoster } from '@contract/accounts';
import { Redirect, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { describeFailure } from '@/api/failures';
import { previewFile } from '@/api/importCalls';
import { reloadImports, useCalendarLink, usePreviewCall } from '@/api/importQueries';
import {
  Button,
  FailedState,
  FormFailure,
  ListRow,
  Page,
  ProgressBar,
  showFailure,
  Skeleton,
  Text,
} from '@/design-system';
import type { LocalFile } from '@/platform/appendFile';
import { pickDocument } from '@/platform/pickDocument';
import { useMe } from '@/store/sessionStore';
import { BringArt } from './BringArt';
import { LinkedCalendar } from './LinkedCalendar';
import { RecentImports } from './RecentImports';
import { LinkSheet, openPreview, PasteSheet } from './sourceSheets';

function FileChooser() {
  const [sent, setSent] = useState(0);
  const { mutate, isPending, error, variables, reset } = usePreviewCall((file: LocalFile) =>
    previewFile(file, setSent),
  );
  // A refused file's message would be stale on coming back from another source's preview.
  useFocusEffect(useCallback(() => reset, [reset]));
  function send(file: LocalFile | undefined) {
    setSent(0);
    if (file) mutate(file, { onSuccess: openPreview });
  }
  return (
    <View className="gap-3">
      <Text className="pb-2 text-center">
        You see every row before anything is published. Importing again updates only what changed.
      </Text>
      <Button
        label={isPending ? 'Reading your file' : 'Choose a file'}
        icon="upload"
        isBusy={isPending}
        onPress={() => pickDocument().then(send, showFailure)}
      />
      {isPending ? (
        <ProgressBar label="Uploading" fraction={sent} />
      ) : (
        <Text variant="caption" className="text-center">
          A calendar (.ics) or a sheet (.xlsx, CSV, TSV)
        </Text>
      )}
      <FormFailure
        message={error ? describeFailure(error) : undefined}
        cause={error}
        onRetry={() => send(variables)}
      />
    </View>
  );
}

export function BringScreen() {
  const [sheet, setSheet] = useState<'paste' | 'link'>();
  const { data, error } = useCalendarLink();
  const close = () => setSheet(undefined);
  if (!isPoster(useMe())) return <Redirect href="/" />;
  return (
    <Page hasBack title="Import a calendar">
      {!data?.link && <BringArt />}
      <FileChooser />
      <View>
        <ListRow
          icon="clipboard"
          title="Paste rows"
          detail="Straight from a spreadsheet"
          onPress={() => setSheet('paste')}
        />
        {data?.link === null && (
          <ListRow
            icon="link"
            title="Link a calendar"
            detail="Stay in step with Google, Outlook or iCloud"
            onPress={() => setSheet('link')}
          />
        )}
        {!data &&
          (error ? (
            <FailedState error={error} onRetry={reloadImports} />
          ) : (
            <Skeleton className="mt-2 h-11" />
          ))}
      </View>
      {data?.link && <LinkedCalendar link={data.link} />}
      <RecentImports />
      <PasteSheet isOpen={sheet === 'paste'} onClose={close} />
      <LinkSheet isOpen={sheet === 'link'} onClose={close} />
    </Page>
  );
}
