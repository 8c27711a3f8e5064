import { useEffect, useMemo } from 'react';
import { create } from 'zustand';
import { useAdapters } from '@/contexts/adapters';
import { useMember } from '@/contexts/member';
import type { NotificationType } from '@/domain/notifications/notification';
import { watchUnread } from '@/services/inbox';
import { actionKey, useOutdate } from '../data/use-action';
import { useLive } from '../data/use-live';
import { PHOTO_READS } from '../photos/use-photo-actions';
import { useAppInFront } from '../use-in-view';

/** A badge shows "9+" from here on. */
const MOST_COUNTED = 10;

export const useUnreadCount = create<number>(() => 0);

/** Keeps `useUnreadCount` current, and with it whatever a new notice has made stale. */
export function useFollowUnread(): void {
  const { connection } = useAdapters();
  const { me } = useMember();
  const outdate = useOutdate();
  const watch = useMemo(() => watchUnread(connection, me.id, MOST_COUNTED), [connection, me.id]);
  const unread = useLive('unread', watch, { active: useAppInFront() }).data ?? [];
  const idsOf = (kind: NotificationType): string =>
    unread.flatMap(({ id, type }) => (type === kind ? id : [])).join();
  const requests = idsOf('friendRequest');
  const decisions = idsOf('moderation');

  useEffect(() => {
    useUnreadCount.setState(unread.length);
    return () => useUnreadCount.setState(0);
  }, [unread.length]);

  useEffect(() => outdate(actionKey('listFriendRequests')), [requests, outdate]);
  useEffect(() => {
    if (decisions) outdate(...PHOTO_READS);
  }, [decisions, outdate]);
}
