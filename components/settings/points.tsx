import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/tokens';
import type { IconName } from '../ui/icon';
import { Column, Row } from '../ui/layout';
import { IconTile } from '../ui/list';
import { Text } from '../ui/text';

type Point = readonly [icon: IconName, heading: string, text: string];

export function Points({ points }: { points: readonly Point[] }): ReactNode {
  return points.map(([icon, heading, text]) => (
    <Row key={heading} gap={SPACE.gap} style={styles.point}>
      <IconTile icon={icon} />
      <Column grow gap={2} style={styles.words}>
        <Text role="heading" variant="strong">
          {heading}
        </Text>
        <Text color="muted">{text}</Text>
      </Column>
    </Row>
  ));
}

const styles = StyleSheet.create({ point: { alignItems: 'flex-start' }, words: { paddingTop: 5 } });
