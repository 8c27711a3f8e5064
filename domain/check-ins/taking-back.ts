import { type Reward, takenBack } from '../rewards/rewards';
import { counted } from '../text';

/** Tells a member who holds `held` what deleting something that paid `paid` will cost them. */
export function takingBackText(paid: Reward | null, held: Reward): string {
  if (!paid) return 'Your Buds and XP stay as they are.';
  const { buds, xp } = takenBack(paid, held);
  return `This takes back ${buds > 0 ? `${counted(buds, 'Bud')} and ` : ''}${xp} XP.`;
}
