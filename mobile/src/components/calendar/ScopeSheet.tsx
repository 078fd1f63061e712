import type { SeriesAction, SeriesScope } from '@contract/series';
import type { Show } from '@contract/shows';
import { countWords } from '@contract/showWords';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useSeriesReach } from '@/api/calendarQueries';
import { askToConfirm, Button, Sheet, Text } from '@/design-system';
import { ScopeChoice } from './ScopeChoice';
import { ACTION_WORDS } from './scopeWords';

interface Question {
  show: Show;
  action: SeriesAction;
  onAnswer: (scope: SeriesScope | null) => void;
}

function ScopeSheet({ show, action, onAnswer }: Question) {
  const answersRequest = (action === 'accept' || action === 'decline') && !show.venueAccepted;
  const [scope, setScope] = useState<SeriesScope>(answersRequest ? 'following' : 'one');
  const reach = useSeriesReach(show.id, action);
  const { verb, warning } = ACTION_WORDS[action];
  const dates = scope === 'one' ? 1 : reach.data?.dates;

  return (
    <Sheet
      isOpen
      title={`${verb} which dates?`}
      subtitle={show.title}
      onClose={() => onAnswer(null)}
      footer={
        <Button
          label={dates === undefined ? verb : `${verb} ${countWords(dates, 'date')}`}
          variant={warning ? 'danger' : 'primary'}
          disabled={dates === undefined}
          onPress={() => onAnswer(scope)}
        />
      }
    >
      <ScopeChoice {...{ show, action, scope }} onChange={setScope} />
      {warning && <Text>{warning.message}</Text>}
    </Sheet>
  );
}

/**
 * `askScope` answers which dates an action is for, or null if the user backs out. A show outside a series needs
 * no choice, only a confirmation where the action cannot be undone. Render `scopeSheet` anywhere.
 */
export function useScopeQuestion() {
  const [question, setQuestion] = useState<Question>();

  async function askScope(show: Show, action: SeriesAction): Promise<SeriesScope | null> {
    const { warning } = ACTION_WORDS[action];
    if (!show.seriesId) {
      const isSure = !warning || (await askToConfirm({ ...warning, isDestructive: true }));
      return isSure ? 'one' : null;
    }
    Keyboard.dismiss();
    const scope = await new Promise<SeriesScope | null>((onAnswer) =>
      setQuestion({ show, action, onAnswer }),
    );
    setQuestion(undefined);
    return scope;
  }

  return { askScope, scopeSheet: question ? <ScopeSheet {...question} /> : null };
}
