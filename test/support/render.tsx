import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { GoogleMap } from '@/components/map/google-map';
import { AdaptersContext } from '@/contexts/adapters';
import { MemberContext } from '@/contexts/member';
import { newUser } from '@/domain/accounts/user';
import { emptyCircle } from '@/domain/friends/circle';
import { openMemberCache } from '@/storage/member-cache';

/** Renders a component as a signed-in member sees it, with no server. */
export function renderAsMember(ui, { me = {}, circle = emptyCircle(), adapters = {} } = {}) {
  const user = {
    ...newUser({ id: 'ada', handle: 'ada', displayName: 'Ada', birthDate: '1990-01-01', avatarUrl: null }, 0),
    ...me,
  };
  const cache = openMemberCache(user.id);
  const { queries, mutations } = cache.queries.getDefaultOptions();
  // Garbage collection timers would keep Jest from ending.
  cache.queries.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  const handedIn = { MapView: GoogleMap, clock: Date, media: null, push: null, ...adapters };
  const member = { me: user, circle, cache, offline: false };

  const wrapper = ({ children }) => (
    <GestureHandlerRootView>
      <AdaptersContext value={handedIn}>
        <QueryClientProvider client={cache.queries}>
          <MemberContext value={member}>
            <NavigationContainer>
              <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
            </NavigationContainer>
          </MemberContext>
        </QueryClientProvider>
      </AdaptersContext>
    </GestureHandlerRootView>
  );
  return render(ui, { wrapper });
}
