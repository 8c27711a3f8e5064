import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmptyState } from '../ui/empty-state';

export function NoOwnPhotos(): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="images"
      title="No photos yet"
      body="The photos that you add to spots and check-ins gather here."
      action={{
        title: 'Find a spot',
        onPress: () => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true }),
      }}
    />
  );
}
