import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { SEARCH_LABEL } from '@/components/map/search-bar';
import { RecentSearches } from '@/components/search/recent-searches';
import { SearchResults } from '@/components/search/search-results';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/text-field';
import type { ScreenProps } from '@/constants/routes';
import { point } from '@/domain/fields';
import { QUERY_MAX } from '@/domain/places/contract';
import type { Found } from '@/domain/search/recent';
import { tidyLine } from '@/domain/text';
import { useRecentSearches } from '@/hooks/search/use-recent-searches';
import { useSearch } from '@/hooks/search/use-search';

export function SearchScreen({ navigation, route }: ScreenProps<'Search'>): ReactNode {
  const [typed, setTyped] = useState('');
  const [submitted, setSubmitted] = useState(false);
  const query = tidyLine(typed);
  // In a link, `near` is text.
  const search = useSearch(query, point.safeParse(route.params?.near).data);
  const { remember } = useRecentSearches();

  function choose(found: Found): void {
    const { lat, lng } = found.spot ?? found.place;
    const what = found.spot ? { spotId: found.spot.id } : { zoom: found.place.zoom };
    remember(found);
    Keyboard.dismiss();
    navigation.popTo('Tabs', { screen: 'Map', params: { lat, lng, ...what } });
  }

  // The search key takes the best result, and waits for it if it was pressed first.
  const chooseBest = useEffectEvent(() => search.best && choose(search.best));
  const answered = submitted && !search.searching && search.best !== undefined;
  useEffect(() => {
    if (answered) chooseBest();
  }, [answered]);

  return (
    <Screen
      header={
        <Row>
          <IconButton kind="outlined" icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
          <Column grow>
            <SearchField
              autoFocus
              label={SEARCH_LABEL}
              placeholder="Town, street or spot"
              maxLength={QUERY_MAX}
              value={typed}
              onChangeText={(text) => {
                setTyped(text);
                setSubmitted(false);
              }}
              onSubmitEditing={() => setSubmitted(query !== '')}
            />
          </Column>
        </Row>
      }
    >
      {query ? <SearchResults search={search} onChoose={choose} /> : <RecentSearches onChoose={choose} />}
    </Screen>
  );
}
