import { useNavigation } from '@react-navigation/native';
import { useAdapters } from '@/contexts/adapters';
import { useMember } from '@/contexts/member';
import type { CheckIn } from '@/domain/check-ins/check-in';
import { takingBackText } from '@/domain/check-ins/taking-back';
import { readCheckInReward } from '@/services/check-ins';
import { useCaller, useOutdate } from '../data/use-action';
import { confirm } from '../feedback/confirm';
import { showFailure, showToast } from '../feedback/toast';
import { outdatedBy } from './outdated-by';

interface OwnCheckIn {
  edit(checkIn: CheckIn): void;
  /** Asks first, and shows how it went. */
  remove(checkIn: CheckIn): void;
}

export function useOwnCheckIn(): OwnCheckIn {
  const navigation = useNavigation();
  const { connection } = useAdapters();
  const { me, cache } = useMember();
  const call = useCaller();
  const outdate = useOutdate();

  async function remove(checkIn: CheckIn): Promise<void> {
    const consequences = [
      takingBackText(await readCheckInReward(connection, checkIn), me),
      checkIn.strainName && 'It no longer counts in your strain log.',
      checkIn.photoId && 'Its photo is deleted too.',
    ];
    const body = consequences.filter(Boolean).join(' ');
    if (!(await confirm({ title: 'Delete this check-in?', body, confirmLabel: 'Delete', destructive: true })))
      return;
    await call('deleteCheckIn', { checkInId: checkIn.id }).finally(() => outdate(...outdatedBy(checkIn)));
    // A list that is not open now would keep it on the device, and show it offline.
    void cache.forgetCopiesOf(checkIn.id);
    showToast({ tone: 'success', title: 'Check-in deleted' });
  }

  return {
    edit: ({ id }) => navigation.navigate('EditCheckIn', { checkInId: id }),
    remove: (checkIn) => void remove(checkIn).catch(showFailure),
  };
}
