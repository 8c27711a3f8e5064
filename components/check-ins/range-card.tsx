import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/tokens';
import { RANGE_M } from '@/domain/geo/presence';
import { Refusal } from '@/domain/refusal';
import type { SpotDetail } from '@/domain/spots/contract';
import { useDistanceTo, usePosition } from '@/hooks/location/use-position';
import { formatDistance } from '@/services/locale';
import { SpotCover } from '../spots/spot-cover';
import { Card, Column, Row } from '../ui/layout';
import { Text } from '../ui/text';

const THUMB = { width: 64, height: 64 };

function useStanding({
  spot,
  zoneName,
}: SpotDetail): Pick<ComponentProps<typeof Text>, 'color' | 'children'> {
  const { access, lost } = usePosition();
  const distance = useDistanceTo(spot);
  if (zoneName) return { color: 'danger', children: `Inside a restricted zone: ${zoneName}` };
  if (access === 'denied') return { color: 'gold', children: new Refusal('location-denied').message };
  if (access === 'approximate')
    return { color: 'gold', children: new Refusal('location-approximate').message };
  if (access === 'unasked') return { color: 'muted', children: 'Your location is checked when you post.' };
  if (distance === null)
    return {
      color: 'muted',
      children: lost ? 'No position yet. Posting tries again.' : 'Finding your position…',
    };
  const away = `${formatDistance(distance)} away`;
  return distance <= RANGE_M
    ? { color: 'success', children: `${away} · in range` }
    : { color: 'gold', children: `${away} · get within ${formatDistance(RANGE_M)}` };
}

/** The spot, and whether the member is near enough to check in. */
export function RangeCard({ detail }: { detail: SpotDetail }): ReactNode {
  return (
    <Card style={styles.card}>
      <Row gap={SPACE.gap}>
        <SpotCover spot={detail.spot} box={THUMB} style={styles.thumb} />
        <Column grow gap={2}>
          <Text variant="heading" numberOfLines={2}>
            {detail.spot.name}
          </Text>
          <Text variant="label" {...useStanding(detail)} />
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACE.gap }, thumb: { ...THUMB, borderRadius: 12 } });
