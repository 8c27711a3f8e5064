import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { InboxNotification } from '@/domain/notifications/notification';

type Subject = Pick<InboxNotification, 'type' | 'refId'> & Partial<Pick<InboxNotification, 'opens'>>;

/** Opens what a notification or push is about. A moderator's push leads to the inbox, which has the message. */
export function useOpenSubject(): (subject: Subject) => void {
  const navigation = useNavigation();
  return useCallback(
    ({ type, refId, opens }) => {
      if (type === 'friendRequest') navigation.navigate('Member', { userId: refId });
      else if (type === 'achievement') navigation.navigate('Achievements');
      else if (type === 'tagged' || opens === 'checkIn') navigation.navigate('Post', { checkInId: refId });
      else if (opens === 'spot') navigation.navigate('Spot', { spotId: refId });
      else navigation.navigate('Inbox');
    },
    [navigation],
  );
}
