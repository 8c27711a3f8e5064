import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  CHECK_IN_REWARD,
  NEW_SPOT_REWARD,
  NEW_SPOT_WAIT,
  REWARDED_CHECK_INS_A_DAY,
  SAME_SPOT_WAIT,
} from '@/domain/rewards/rewards';
import { HOUR } from '@/domain/time';
import { ListGroup, ListRow } from '../ui/list';
import { Sheet } from '../ui/sheet';
import { Amounts, REASON_ICONS } from './ledger-row';

interface Props {
  title?: string;
  onClose(): void;
  /** Comes before the ways to earn. */
  children?: ReactNode;
}

export function HowToEarn({ title = 'How to earn', onClose, children }: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <ListGroup note="Buds are only earned, never sold. Deleting a check-in or a spot takes its reward back.">
        <ListRow
          icon={REASON_ICONS.checkIn}
          title="Check in at a spot"
          detail={`Each spot pays once every ${SAME_SPOT_WAIT / HOUR} hours, up to ${REWARDED_CHECK_INS_A_DAY} check-ins a day.`}
          trailing={<Amounts {...CHECK_IN_REWARD} />}
        />
        <ListRow
          icon={REASON_ICONS.newSpot}
          title="Add a new spot"
          detail={`Paid once it has been on the map for ${NEW_SPOT_WAIT / HOUR} hours.`}
          trailing={<Amounts {...NEW_SPOT_REWARD} />}
        />
        <ListRow
          icon={REASON_ICONS.achievement}
          title="Earn achievements"
          detail="Many come with Buds and XP."
          onPress={() => {
            onClose();
            navigation.navigate('Achievements');
          }}
        />
      </ListGroup>
    </Sheet>
  );
}
