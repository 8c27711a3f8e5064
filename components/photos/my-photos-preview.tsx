import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/tokens';
import { useMyPhotos } from '@/hooks/photos/use-photo-lists';
import { useViewerOver } from '@/hooks/photos/viewer';
import { Button } from '../ui/button';
import { Row, Section } from '../ui/layout';
import { Notice } from '../ui/notice';
import { Skeleton } from '../ui/skeleton';
import { WhenLoaded } from '../ui/when-loaded';
import { PhotoTile } from './photo-tile';

const PLACES = [0, 1, 2];
const SIDE = 112;

/** The member's latest photos, as a section of their profile. */
export function MyPhotosPreview(): ReactNode {
  const navigation = useNavigation();
  const mine = useMyPhotos(PLACES.length);
  const view = useViewerOver(mine);
  const seeAll = (
    <Button
      small
      kind="quiet"
      title="See all"
      label="See all my photos"
      onPress={() => navigation.navigate('MyPhotos')}
    />
  );
  return (
    <Section title="My photos" aside={mine.data?.length ? seeAll : null}>
      <WhenLoaded from={mine} skeleton={<Skeleton height={SIDE} radius={RADIUS.card} />}>
        {(photos) =>
          photos.length === 0 ? (
            <Notice icon="images" title="No photos yet" body="Add one to a spot that you have visited." />
          ) : (
            <Row>
              {PLACES.map((place) => (
                <View key={place} style={styles.place}>
                  {photos[place] && <PhotoTile photo={photos[place]} width={SIDE} shape={1} onOpen={view} />}
                </View>
              ))}
            </Row>
          )
        }
      </WhenLoaded>
    </Section>
  );
}

const styles = StyleSheet.create({ place: { flex: 1 } });
