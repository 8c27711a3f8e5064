import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useAdapters } from '@/contexts/adapters';
import { boundsAround } from '@/domain/geo/bounds';
import type { Pin } from '@/domain/map/pin';
import { ZOOMS } from '@/domain/map/zooms';
import type { CaseSummary, Preview } from '@/domain/moderation/console';
import { useZones } from '@/hooks/map/use-zones';
import { openPhoto } from '@/hooks/photos/viewer';
import { Avatar } from '../cosmetics/avatar';
import { PhotoImage } from '../photos/photo-image';
import { Card, Column, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { CaseBadges } from './case-badges';

const MEDIA_HEIGHT = 210;
const SURROUNDINGS_M = 400;

/** A preview's text, without a first line that its title repeats. */
export function bodyOf({ title, text }: Preview): string {
  const lines = text?.split('\n') ?? [];
  return lines.slice(lines[0] === title ? 1 : 0).join('\n');
}

function Surroundings({ pin }: { pin: Pin }): ReactNode {
  const { MapView } = useAdapters();
  const zones = useZones(boundsAround(pin, SURROUNDINGS_M));
  return (
    <View style={[styles.media, styles.map]}>
      <MapView still initialCamera={{ ...pin, zoom: ZOOMS.walk }} pins={[pin]} zones={zones.data} />
    </View>
  );
}

/** The reported photo, place, text or member, as it is now. */
export function CasePreview({ summary }: { summary: CaseSummary }): ReactNode {
  const { preview, targetType, author } = summary;
  const { width } = useWindowDimensions();
  const picture = preview?.picture;
  const body = preview ? bodyOf(preview) : 'What it said is kept with each report below.';
  return (
    <Card gap={0} style={styles.card}>
      <Row gap={2}>
        {picture && (
          <Touchable label="Open the photo" onPress={() => openPhoto(picture)} style={styles.media}>
            <PhotoImage
              picture={picture}
              box={{ width, height: MEDIA_HEIGHT }}
              style={StyleSheet.absoluteFill}
            />
          </Touchable>
        )}
        {preview?.pin && <Surroundings pin={preview.pin} />}
      </Row>
      <Column style={styles.words}>
        <Row gap={SPACE.gutter}>
          {targetType === 'user' && author && <Avatar person={author} size={88} />}
          <Column grow gap={SPACE.tight}>
            <Text variant="heading">{preview?.title ?? 'Deleted by its author'}</Text>
            {body ? <Text selectable>{body}</Text> : null}
          </Column>
        </Row>
        <CaseBadges summary={summary} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, borderRadius: RADIUS.hero, overflow: 'hidden' },
  media: { flex: 1, height: MEDIA_HEIGHT },
  map: { pointerEvents: 'none' },
  words: { padding: SPACE.card },
});
