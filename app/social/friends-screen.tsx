import { type ReactNode, useState } from 'react';
import { FriendsAndRequests } from '@/components/friends/friends-and-requests';
import { SearchResults } from '@/components/friends/search-results';
import { OfflineBadge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { BackHeader, Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/text-field';
import type { ScreenProps } from '@/constants/routes';
import { SEARCH_LENGTH } from '@/domain/friends/handle-search';
import { useIsOnline } from '@/hooks/data/loaded';

export function FriendsScreen({ navigation }: ScreenProps<'Friends'>): ReactNode {
  const [typed, setTyped] = useState('');
  const online = useIsOnline();
  return (
    <Screen
      body="fixed"
      header={
        <>
          <BackHeader title="Friends">
            {online ? (
              <Button small kind="quiet" title="Blocked" onPress={() => navigation.navigate('Blocked')} />
            ) : (
              <OfflineBadge />
            )}
          </BackHeader>
          <SearchField
            label="Search by handle"
            maxLength={SEARCH_LENGTH.max}
            value={typed}
            onChangeText={setTyped}
          />
        </>
      }
    >
      {typed.trim() ? <SearchResults typed={typed} /> : <FriendsAndRequests />}
    </Screen>
  );
}
