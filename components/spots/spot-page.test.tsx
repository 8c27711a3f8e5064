import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { renderAsMember } from '@/test/support/render';
import { SpotPage } from './spot-page';

jest.mock('expo-linking', () => ({ createURL: (path) => `highground://${path}` }));
jest.mock('@/services/actions', () => ({ callAction: () => new Promise(() => undefined) }));
jest.mock('@/hooks/map/use-zones', () => ({ useZones: () => ({ data: [] }) }));

const robin = {
  id: 'robin',
  handle: 'robin',
  displayName: 'Robin',
  avatarUrl: null,
  frameItemId: null,
  nameStyleItemId: null,
};
const spot = {
  id: 'heron',
  name: 'Heron Bench',
  category: 'bench',
  lat: 50.78,
  lng: 6.08,
  ratingAvg: 0,
  ratingCount: 0,
  address: null,
};
const detail = {
  spot,
  credit: { userId: 'robin' },
  myReward: null,
  zoneName: null,
  myStars: null,
  photos: [],
  checkIns: [{ id: 'one', userId: 'robin', form: 'vape', note: 'Windy', taggedUserIds: [], createdAt: 0 }],
  people: [robin],
};

async function show(changes, options) {
  renderAsMember(<SpotPage offline detail={{ ...detail, ...changes }} />, options);
  await screen.findByText('Heron Bench');
}

test('it credits the creator, lists their check-in, and gives coordinates where there is no address', async () => {
  await show();
  for (const text of ['Added by Robin', 'Windy', '50.78000, 6.08000', 'No known restriction'])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a copy from before a block shows nothing of the blocked member', async () => {
  await show({}, { circle: { friendIds: [], hiddenIds: ['robin'] } });
  expect(screen.queryAllByText(/Robin|Windy|Added by/)).toEqual([]);
});

test('an erased creator is "deleted user"', async () => {
  await show({ credit: { userId: null } });
  expect(screen.getByText('Added by deleted user')).toBeOnTheScreen();
});

test('inside a zone, the warning replaces "No known restriction"', async () => {
  await show({ zoneName: 'Elm Street School' });
  expect(screen.getByText('Restricted zone: Elm Street School')).toBeOnTheScreen();
  expect(screen.queryByText('No known restriction')).toBeNull();
});

test("Share hands the spot's deep link to the system", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await show();
  fireEvent.press(screen.getByRole('button', { name: 'Share' }));
  await waitFor(() =>
    expect(share).toHaveBeenCalledWith({
      title: 'Heron Bench',
      message: 'Heron Bench\nhighground://spot/heron',
    }),
  );
});
