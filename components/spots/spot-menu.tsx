import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import type { MySpot, SpotDetail } from '@/domain/spots/contract';
import { openReport } from '@/hooks/moderation/report-sheet';
import { useDeleteSpot } from '@/hooks/spots/use-delete-spot';
import { useLeave } from '@/hooks/use-leave';
import { Menu, type MenuItem } from '../ui/menu';

type MenuProps = Omit<ComponentProps<typeof Menu>, 'items'>;

interface OwnProps extends MenuProps {
  spot: Pick<MySpot, 'id' | 'name' | 'reward'>;
  editable: boolean;
  onDeleted?(): void;
}

export function OwnSpotMenu({ spot, editable, onDeleted, ...menu }: OwnProps): ReactNode {
  const navigation = useNavigation();
  const deleteSpot = useDeleteSpot();
  const edit: MenuItem = {
    title: 'Edit spot',
    icon: 'create',
    onPress: () => navigation.navigate('EditSpot', { spotId: spot.id }),
  };
  const remove: MenuItem = {
    title: 'Delete spot',
    icon: 'trash',
    destructive: true,
    onPress: () => void deleteSpot(spot).then((gone) => gone && onDeleted?.()),
  };
  return <Menu {...menu} items={editable ? [edit, remove] : [remove]} />;
}

/** Spot detail's menu. */
export function SpotMenu({
  detail: { spot, myReward },
  kind,
}: Pick<MenuProps, 'kind'> & { detail: SpotDetail }): ReactNode {
  const leave = useLeave();
  const menu = { kind, title: 'Spot options' };
  if (myReward)
    return <OwnSpotMenu {...menu} editable spot={{ ...spot, reward: myReward }} onDeleted={leave} />;

  const report = (): void => openReport({ targetType: 'spot', targetId: spot.id });
  return <Menu {...menu} items={[{ title: 'Report spot', icon: 'flag', onPress: report }]} />;
}
