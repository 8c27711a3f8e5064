import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Routes } from '@/constants/routes';
import { useMember } from '@/contexts/member';

/** Opens a member's profile, unless it is the screen on top. One's own is the Profile tab. */
export function useOpenMember(): (userId: string) => void {
  const navigation = useNavigation();
  const myId = useMember().me.id;
  return useCallback(
    (userId) => {
      if (userId === myId) return navigation.navigate('Tabs', { screen: 'Profile' }, { pop: true });
      const top = navigation.getState()?.routes.at(-1);
      const showing = top?.name === 'Member' && (top.params as Routes['Member']).userId === userId;
      // A push, because navigating from one profile to another would replace the first.
      if (!showing) navigation.dispatch(StackActions.push('Member', { userId }));
    },
    [navigation, myId],
  );
}
