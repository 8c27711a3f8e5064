import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useMember } from '@/contexts/member';
import type { User } from '@/domain/accounts/user';
import type { ActionInput } from '@/domain/actions';
import { ITEM_TYPES, type ItemType, SLOTS } from '@/domain/store/item';
import { useCaller } from '../data/use-action';
import { showFailure } from '../feedback/toast';

interface Outfit {
  /** The member, already wearing what is still being saved. */
  person: User;
  /** Null takes off the item of that type. */
  equip(type: ItemType, itemId: string | null): void;
}

export function useOutfit(): Outfit {
  const { me } = useMember();
  const call = useCaller();
  const [unsaved, setUnsaved] = useState<Partial<User> | null>(null);
  const { mutate, isPending } = useMutation({
    // Quick taps reach the server in their order.
    scope: { id: 'equipItem' },
    mutationFn: (input: ActionInput<'equipItem'>) => call('equipItem', input),
    onError(error) {
      setUnsaved(null);
      showFailure(error);
    },
  });

  const person = { ...me, ...unsaved };
  if (unsaved && !isPending && ITEM_TYPES.every((type) => person[SLOTS[type]] === me[SLOTS[type]]))
    setUnsaved(null);

  return {
    person,
    equip(type, itemId) {
      setUnsaved((earlier) => ({ ...earlier, [SLOTS[type]]: itemId }));
      mutate({ type, itemId });
    },
  };
}
