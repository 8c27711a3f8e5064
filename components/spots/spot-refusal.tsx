import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Pin } from '@/domain/map/pin';
import { isRefusal } from '@/domain/refusal';
import type { ZoneShape } from '@/domain/zones/zone';
import { Failure, Notice } from '../ui/notice';
import { ZoneWarning } from './zone-warning';

/** Why a spot was not saved. The spot that it repeats opens over the form, so nothing typed is lost. */
export function SpotRefusal({ error }: { error: Error | null }): ReactNode {
  const navigation = useNavigation();
  if (!isRefusal(error, 'restricted-zone', 'duplicate-spot')) return <Failure error={error} />;
  if (error.code === 'restricted-zone')
    return <ZoneWarning zoneName={(error.facts.zone as ZoneShape).name} />;

  const { id, name } = error.facts.existing as Pin;
  return (
    <Notice
      tone="danger"
      icon="location"
      title={`${name} is already here`}
      body="If yours is another place, give it another name."
      action={{
        title: 'Open it',
        onPress: () => navigation.dispatch(StackActions.push('Spot', { spotId: id })),
      }}
    />
  );
}
