import type { Act } from '@contract/shows';
import { View } from 'react-native';
import { Callout, ListRow, RoundButton, Section } from '@/design-system';
import { lineupOf } from '@/posting/requests';
import { AccountSuggestions } from './AccountSuggestions';
import { Entry, TextEntry, useChangeEntries, useEntries } from './Entry';

function Bill({ acts, onChange }: { acts: Act[]; onChange: (acts: Act[]) => void }) {
  return acts.map((act, position) => {
    const others = acts.filter((other) => other !== act);
    const moveUp = () => onChange([...others.slice(0, position - 1), act, ...others.slice(position - 1)]);
    return (
      <ListRow
        key={position}
        title={act.name}
        detail={act.userId ? 'Tagged' : undefined}
        icon={act.userId ? 'at-sign' : 'music'}
        trailing={
          <View className="-mr-2 flex-row">
            {position > 0 && (
              <RoundButton
                icon="arrow-up"
                label={`Move ${act.name} up`}
                variant="bare"
                tone="secondary"
                onPress={moveUp}
              />
            )}
            <RoundButton
              icon="x"
              label={`Remove ${act.name}`}
              variant="bare"
              tone="secondary"
              onPress={() => onChange(others)}
            />
          </View>
        }
      />
    );
  });
}

export function LineupField() {
  const { lineup, typedAct } = useEntries(({ lineup, typedAct }) => ({ lineup, typedAct }));
  const change = useChangeEntries();
  const addTyped = () => change((entries) => ({ lineup: lineupOf(entries), typedAct: '' }));

  return (
    <Section title="Line-up">
      <Entry name="lineup" className="gap-2">
        {(error) => (
          <>
            <Bill acts={lineup} onChange={(acts) => change({ lineup: acts })} />
            {error && <Callout tone="danger" message={error} />}
            <AccountSuggestions
              text={typedAct}
              accountType="band"
              verb="Tag"
              chosenIds={lineup.map(({ userId }) => userId)}
              onPick={(band) =>
                change({ lineup: [...lineup, { name: band.displayName, userId: band.id }], typedAct: '' })
              }
            >
              <TextEntry
                name="typedAct"
                label="Add an act"
                placeholder="Find a band, or type any name"
                autoCapitalize="words"
                autoCorrect={false}
                submitBehavior="submit"
                onSubmitEditing={addTyped}
                trailing={
                  typedAct.trim() !== '' && (
                    <RoundButton
                      icon="plus"
                      label="Add to the line-up"
                      variant="bare"
                      tone="accent"
                      className="-mr-3"
                      onPress={addTyped}
                    />
                  )
                }
              />
            </AccountSuggestions>
          </>
        )}
      </Entry>
    </Section>
  );
}
