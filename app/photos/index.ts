import type { AppArea } from '../navigation/area';
import { AddPhotosScreen } from './add-photos-screen';
import { GalleryScreen } from './gallery-screen';
import { MyPhotosScreen } from './my-photos-screen';
import { PhotosResident } from './photos-resident';

export const photos: AppArea = {
  screens: {
    AddPhotos: { screen: () => AddPhotosScreen, path: 'spot/:spotId/add-photos', rises: true },
    Gallery: { screen: () => GalleryScreen, path: 'spot/:spotId/photos' },
    MyPhotos: { screen: () => MyPhotosScreen, path: 'my-photos' },
  },
  Resident: PhotosResident,
};
