import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { NoOwnPhotos } from '@/components/photos/no-own-photos';
import { PhotoGrid } from '@/components/photos/photo-grid';
import { OfflineBadge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { BackHeader, Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { ScreenProps } from '@/constants/routes';
import { SPACE } from '@/constants/tokens';
import type { MyPhoto } from '@/domain/photos/photo';
import { useMyPhotos } from '@/hooks/photos/use-photo-lists';
import { formatDate } from '@/services/locale';

function Origin({ photo: { spotName, createdAt }, onPress }: { photo: MyPhoto; onPress(): void }): ReactNode {
  const lines = (
    <Row gap={SPACE.tight} style={styles.origin}>
      <Column grow gap={0}>
        <Text variant="label" color={spotName ? 'text' : 'muted'} numberOfLines={1}>
          {spotName ?? 'Spot unavailable'}
        </Text>
        <Text variant="small" color="muted" numberOfLines={1}>
          {formatDate(createdAt)}
        </Text>
      </Column>
      {spotName ? <Icon name="chevron-forward" size={16} color="muted" /> : null}
    </Row>
  );
  return spotName ? (
    <Touchable label={`Open ${spotName}`} onPress={onPress}>
      {lines}
    </Touchable>
  ) : (
    lines
  );
}

export function MyPhotosScreen({ navigation }: ScreenProps<'MyPhotos'>): ReactNode {
  const photos = useMyPhotos();
  return (
    <Screen
      body="fixed"
      header={<BackHeader title="My photos">{photos.offline && <OfflineBadge />}</BackHeader>}
    >
      <PhotoGrid
        photos={photos}
        below={(photo) => (
          <Origin photo={photo} onPress={() => navigation.navigate('Spot', { spotId: photo.spotId })} />
        )}
        empty={<NoOwnPhotos />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ origin: { paddingVertical: 6, paddingHorizontal: SPACE.tight } });
