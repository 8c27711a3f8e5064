import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo } from 'react';
import { Shell } from '@/app/shell';
import { LeaderboardRow } from '@/components/leaderboard/leaderboard-row';
import { Screen } from '@/components/ui/screen';
import { type Adapters, AdaptersContext } from '@/contexts/adapters';
import { wearing } from '@/domain/store/item';
import { times } from '../world/dice';
import { ItemSheet, outfit } from './item-sheet';
import { model } from './models';

/** Cosmetics ask for no other adapter. */
const NO_MEDIA = { media: null } as Adapters;

function LongList({ decorated }: { decorated: boolean }): ReactNode {
  // Without the drawn portraits, whose cost would hide that of the cosmetics.
  const people = useMemo(
    () =>
      times(200, (index) =>
        wearing({ ...model(index), avatarUrl: null }, ...(decorated ? outfit(index) : [])),
      ),
    [decorated],
  );
  return (
    <FlashList
      testID="long-list"
      data={people}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => <LeaderboardRow person={item} position={index + 1} xp={item.xp} />}
    />
  );
}

/** `?cosmetics` is the sheet of all items. `=plain-rows` and `=decorated-rows` are the benchmark's lists. */
export function CosmeticsPage({ page }: { page: string }): ReactNode {
  return (
    <AdaptersContext value={NO_MEDIA}>
      <Shell>
        <Screen body="fixed">
          {page.endsWith('-rows') ? <LongList decorated={page === 'decorated-rows'} /> : <ItemSheet />}
        </Screen>
      </Shell>
    </AdaptersContext>
  );
}
