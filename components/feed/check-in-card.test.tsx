import { configure, fireEvent, screen } from '@testing-library/react-native';
import { renderAsMember } from '@/test/support/render';
import { CheckInCard } from './check-in-card';

jest.mock('@/services/firestore', () => ({
  readIfAllowed: async (_connection, path) => {
    const id = path.split('/')[1];
    return id === 'gone' ? null : { id, handle: id, displayName: id.toUpperCase() };
  },
}));

configure({ asyncUtilTimeout: 20_000 });

function show(fields, circle = { friendIds: ['bo'], hiddenIds: ['cy'] }) {
  const checkIn = {
    id: 'one',
    userId: 'bo',
    spotName: 'Heron Bench',
    spotCategory: 'bench',
    strainName: 'Blue Dream',
    form: 'vape',
    visibility: 'friends',
    status: 'visible',
    taggedUserIds: [],
    createdAt: Date.now(),
    editedAt: null,
    ...fields,
  };
  renderAsMember(<CheckInCard checkIn={checkIn} />, { circle });
}

test("a friend's card leaves out tagged members who are blocked or gone", async () => {
  show({ taggedUserIds: ['cy', 'di', 'gone', 'ada'] });
  expect(await screen.findByText('With you and DI')).toBeOnTheScreen();
  expect(screen.getByText('Blue Dream · Vape')).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Check-in options'));
  expect(await screen.findByText('Remove my tag')).toBeOnTheScreen();
});

test("a blocked member's card draws nothing", () => {
  show({ userId: 'cy' });
  expect(screen.queryByText('Heron Bench')).toBeNull();
});

test("one's own card says who can see it, and a removed one can only be deleted", async () => {
  show({ userId: 'ada', visibility: 'private', editedAt: 1, status: 'removed' });
  expect(await screen.findByText('Just now · Only me · Edited')).toBeOnTheScreen();
  expect(screen.getByText('Removed by a moderator')).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Check-in options'));
  expect(await screen.findByText('Delete check-in')).toBeOnTheScreen();
  expect(screen.queryByText('Edit check-in')).toBeNull();
});
