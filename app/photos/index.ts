import type { AppArea } from '../navigation/area';
import { PhotosResident } from './photos-resident';

export const photos: AppArea = {
  screens: {
    AddPhotos: {
      screen: () => (require('./add-photos-screen') as typeof import('./add-photos-screen')).AddPhotosScreen,
      path: 'spot/:spotId/add-photos',
      rises: true,
    },
    Gallery: {
      screen: () => (require('./gallery-screen') as typeof import('./gallery-screen')).GalleryScreen,
      path: 'spot/:spotId/photos',
    },
    MyPhotos: {
      screen: () => (require('./my-photos-screen') as typeof import('./my-photos-screen')).MyPhotosScreen,
      path: 'my-photos',
    },
  },
  Resident: PhotosResident,
};
