import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { SPACE } from '@/constants/tokens';
import type { Spot } from '@/domain/spots/spot';
import { Card, Column, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { SpotCover } from './spot-cover';

const THUMB = { width: 64, height: 64 };

interface Props {
  spot: Pick<Spot, 'name' | 'category' | 'cover'>;
  text: string;
  color?: ColorName;
}

/** Heads a form with the spot that it is about, and one line more. */
export function SpotCard({ spot, text, color = 'muted' }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <Row gap={SPACE.gap}>
        <SpotCover spot={spot} box={THUMB} style={styles.thumb} />
        <Column grow gap={2}>
          <Text variant="heading" numberOfLines={2}>
            {spot.name}
          </Text>
          <Text variant="label" color={color}>
            {text}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACE.gap }, thumb: { ...THUMB, borderRadius: 12 } });
