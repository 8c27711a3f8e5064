import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useMyPhotos } from '@/hooks/photos/use-photo-lists';
import { useViewerOver } from '@/hooks/photos/viewer';
import { Button } from '../ui/button';
import { Row, Section } from '../ui/layout';
import { Skeleton } from '../ui/skeleton';
import { WhenLoaded } from '../ui/when-loaded';
import { NoOwnPhotos } from './no-own-photos';
import { PhotoTile } from './photo-tile';

const MOST = 15;
const SIDE = 112;

/** The member's latest photos, as a section of their profile. */
export function MyPhotosPreview(): ReactNode {
  const navigation = useNavigation();
  const mine = useMyPhotos();
  const view = useViewerOver(mine);
  if (mine.data?.length === 0) return <NoOwnPhotos />;
  return (
    <Section
      title="My photos"
      aside={
        <Button
          small
          kind="quiet"
          title="See all"
          label="See all my photos"
          onPress={() => navigation.navigate('MyPhotos')}
        />
      }
    >
      <WhenLoaded from={mine} skeleton={<Skeleton height={2 * SIDE} radius={RADIUS.card} />}>
        {(photos) => (
          <Row wrap gap={0} style={styles.grid}>
            {photos.slice(0, MOST).map((photo) => (
              <View key={photo.id} style={styles.cell}>
                <PhotoTile photo={photo} width={SIDE} shape={1} onOpen={view} />
              </View>
            ))}
          </Row>
        )}
      </WhenLoaded>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -SPACE.tight },
  cell: { width: '33.33%', padding: SPACE.tight },
});
