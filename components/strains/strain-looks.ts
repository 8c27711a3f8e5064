import type { ColorName } from '@/constants/theme';
import type { StrainType } from '@/domain/strains/strain';
import type { IconName } from '../ui/icon';

export const STRAIN_LOOKS: Record<StrainType, { color: ColorName; icon: IconName }> = {
  indica: { color: 'primary', icon: 'moon' },
  hybrid: { color: 'success', icon: 'contrast' },
  sativa: { color: 'gold', icon: 'sunny' },
  unknown: { color: 'muted', icon: 'help' },
};
