import { useState } from 'react';
import { useMember } from '@/contexts/member';
import { isRefusal } from '@/domain/refusal';
import type { StoreItem } from '@/domain/store/item';
import { obstacleTo } from '@/domain/store/purchase';
import { counted } from '@/domain/text';
import { useAction, useOutdate } from '../data/use-action';
import { confirm } from '../feedback/confirm';
import { showFailure } from '../feedback/toast';
import { ITEMS_KEY, OWNED_KEY } from './use-offers';

type Outcome = { kind: 'short'; item: StoreItem } | { kind: 'bought'; item: StoreItem; buds: number };

interface Purchase {
  /** Asks once, and then buys. */
  buy(item: StoreItem): Promise<void>;
  busy: boolean;
  outcome: Outcome | null;
  dismiss(): void;
}

export function usePurchase(): Purchase {
  const { me, cache } = useMember();
  const outdate = useOutdate();
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const action = useAction('buyItem', {
    onSuccess(_result, { itemId }) {
      cache.queries.setQueryData<string[]>(OWNED_KEY, (ids = []) => [...new Set([...ids, itemId])]);
      void cache.persister.persistQueryByKey(OWNED_KEY, cache.queries);
    },
    onError(error) {
      if (isRefusal(error, 'price-changed', 'item-retired', 'rank-too-low', 'not-found')) outdate(ITEMS_KEY);
      showFailure(error);
    },
  });

  async function buy(item: StoreItem): Promise<void> {
    if (obstacleTo(item, me)) return setOutcome({ kind: 'short', item });
    const agreed = await confirm({
      title: `Buy ${item.name}?`,
      body: `It costs ${counted(item.priceBuds, 'Bud')} and is yours to keep. You'll have ${counted(me.buds - item.priceBuds, 'Bud')} left.`,
      confirmLabel: 'Buy',
    });
    if (!agreed) return;
    action.mutate(
      { itemId: item.id, expectedPrice: item.priceBuds },
      { onSuccess: ({ buds }) => setOutcome({ kind: 'bought', item, buds }) },
    );
  }

  return { buy, busy: action.isPending, outcome, dismiss: () => setOutcome(null) };
}
