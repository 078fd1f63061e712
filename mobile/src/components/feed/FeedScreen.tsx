import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { MessagesButton } from '@/components/messages/MessagesButton';
import { OriginChip } from '@/components/places/OriginChip';
import { Page, RoundButton, SearchField } from '@/design-system';
import { useDebounced } from '@/hooks/useDebounced';
import { useFeedFilters } from '@/hooks/useFeedFilters';
import { useOriginStore } from '@/store/originStore';
import { DateChips } from './DateChips';
import { FeedList } from './FeedList';
import { FiltersButton } from './FiltersButton';
import { MatchingAccounts } from './MatchingAccounts';

const LONGEST_SEARCH = 200;

function SearchBar({ text, onChange }: { text: string; onChange: (text: string | undefined) => void }) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
        onChange(undefined);
        return true;
      });
      return () => backButton.remove();
    }, [onChange]),
  );
  return (
    <>
      <RoundButton icon="arrow-left" label="Close search" onPress={() => onChange(undefined)} />
      <SearchField
        autoFocus
        label="Show, band or venue"
        value={text}
        onChangeText={onChange}
        maxLength={LONGEST_SEARCH}
        className="flex-1"
      />
    </>
  );
}

export function FeedScreen() {
  const [searchText, setSearchText] = useState<string>();
  const typed = searchText?.trim();
  const settled = useDebounced(typed);
  const q = typed && settled;
  const chosen = useFeedFilters();
  const filters = useMemo(() => (q ? { ...chosen, q } : chosen), [chosen, q]);

  // Each new question starts a list from the top. A reader who has only walked on has not asked one.
  const isNearMe = useOriginStore(({ origin }) => origin?.mode === 'device');
  const question = JSON.stringify(isNearMe ? { ...filters, lat: 0, lng: 0 } : filters);

  return (
    <Page scrolls={false}>
      <View className="mb-2 mt-3 min-h-[50px] flex-row items-center gap-1 px-5 min-[360px]:gap-2">
        {searchText === undefined ? (
          <>
            <View className="flex-1 items-start">
              <OriginChip />
            </View>
            <RoundButton icon="search" label="Search" onPress={() => setSearchText('')} />
            <FiltersButton />
            <MessagesButton />
          </>
        ) : (
          <SearchBar text={searchText} onChange={setSearchText} />
        )}
      </View>
      <View className="pb-1.5">
        <DateChips />
      </View>
      <FeedList key={question} filters={filters} header={q ? <MatchingAccounts text={q} /> : undefined} />
    </Page>
  );
}
