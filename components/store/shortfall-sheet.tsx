import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMember } from '@/contexts/member';
import type { StoreItem } from '@/domain/store/item';
import { shortfalls } from '@/domain/store/purchase';
import { Notice } from '../ui/notice';
import { HowToEarn } from './how-to-earn';

/** Why an item cannot be bought yet, and how to get there. */
export function ShortfallSheet({ item, onClose }: { item: StoreItem; onClose(): void }): ReactNode {
  const lacking = shortfalls(item, useMember().me);
  return (
    <HowToEarn title="Not just yet" onClose={onClose}>
      {lacking.length > 0 && (
        <View role="alert">
          <Notice
            tone="warning"
            icon="lock-closed"
            title={`You need ${lacking.map(({ missing }) => missing).join(' and ')} for ${item.name}.`}
            body={lacking.map(({ remedy }) => remedy).join(' ')}
          />
        </View>
      )}
    </HowToEarn>
  );
}
