import { CommonActions } from '@react-navigation/native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { Platform } from 'react-native';
import { App } from '@/app/app';
import { SCREENS } from '@/app/navigation/areas';
import { navigationRef } from '@/app/navigation/navigation-ref';
import { GoogleMap } from '@/components/map/google-map';
import { connectToEmulators } from '@/dev/client/emulator-connection';
import { LOOPBACK } from '@/dev/ports';
import { PORTS } from '@/dev/server/environment';
import { STORE_ITEMS } from '@/domain/store/catalogue';
import { callAction } from '@/services/actions';
import { signIn, signOut } from '@/services/auth';
import { pickBirthDate } from '../support/native-date-picker';

// The whole app runs under a phone preset against the sample world. Jest has no phone network stack, so Firebase's Node build stands in.
function mockNodeBuild(name) {
  return process.getBuiltinModule('module').createRequire(`${process.cwd()}/`)(name);
}
jest.mock('firebase/app', () => mockNodeBuild('firebase/app'));
jest.mock('firebase/auth', () => mockNodeBuild('firebase/auth'));
jest.mock('firebase/firestore', () => {
  const sdk = mockNodeBuild('firebase/firestore');
  // Firestore takes only plain objects of its own realm.
  const { deserialize, serialize } = mockNodeBuild('node:v8');
  return { ...sdk, updateDoc: (ref, changes) => sdk.updateDoc(ref, deserialize(serialize(changes))) };
});
jest.mock('firebase/functions', () => mockNodeBuild('firebase/functions'));
jest.mock('@/services/auth-persistence', () => ({
  authPersistence: mockNodeBuild('firebase/auth').inMemoryPersistence,
}));
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  return {
    ...actual,
    __esModule: true,
    default: {
      ...actual.default,
      executionEnvironment: 'bare',
      expoConfig: jest.requireActual('@/app.config').default,
    },
  };
});

// The emulator can stall a listener's stream.
jest.retryTimes(1, { logErrorsBeforeRetry: true });

const PATIENT = { timeout: 30_000, interval: 200 };
const connection = connectToEmulators(LOOPBACK, PORTS, Platform.OS);
let errors;

function renderApp(position) {
  const fix = { ...position, accuracyM: 5, mocked: false };
  const location = {
    access: async () => 'precise',
    current: async () => fix,
    watch: async () => () => undefined,
  };
  render(
    <App adapters={{ connection, MapView: GoogleMap, location, clock: Date, media: null, push: null }} />,
  );
}

async function expectLoaded(text) {
  await screen.findAllByText(text, {}, PATIENT);
  await waitFor(() => expect(screen.queryAllByTestId('skeleton').length).toBe(0), PATIENT);
  expect(screen.queryByText(/Something went wrong|didn't load/)).toBeNull();
}

beforeEach(() => {
  errors = [];
  // Replies from a real server arrive outside `act`.
  jest
    .spyOn(console, 'error')
    .mockImplementation((...parts) => String(parts[0]).includes('act(') || errors.push(parts));
});
afterEach(async () => {
  await signOut(connection);
  expect(errors).toEqual([]);
});
afterAll(() => deleteApp(connection.auth.app));

test('a visitor passes the age gate, signs up and reaches the map', async () => {
  const handle = `phone_${Date.now()}`;
  renderApp({ lat: 48.1, lng: 11.5 });
  await pickBirthDate(new Date(1990, 5, 15));
  fireEvent.press(screen.getByText('Continue'));
  await expectLoaded('Come on up.');

  fireEvent.press(screen.getByRole('radio', { name: 'Sign in' }));
  fireEvent.press(screen.getByText('Forgot your password?'));
  await expectLoaded('Reset your password.');
  fireEvent.press(screen.getByLabelText('Back'));

  fireEvent.press(await screen.findByRole('radio', { name: 'Create account' }));
  fireEvent.changeText(screen.getByLabelText('E-mail'), `${handle}@example.test`);
  fireEvent.changeText(screen.getByLabelText('Password'), 'long enough');
  fireEvent.press(screen.getByRole('button', { name: 'Create account' }));
  fireEvent.changeText(await screen.findByLabelText('Handle', {}, PATIENT), handle);
  fireEvent.changeText(screen.getByLabelText('Display name'), 'Robin');
  fireEvent.press(screen.getByText('Open the map'));
  await expectLoaded('Near me');

  await callAction(connection, 'deleteAccount', {});
  await expectLoaded('Restore my account');
});

test('every tab and screen draws the sample world, in a build with no media store or push gateway', async () => {
  await signIn(connection, { email: 'mira@highground.test', password: 'sunset-bench' });
  const first = async (name, input) => (await callAction(connection, name, input)).items[0];
  const [spot, post, openCase, zone] = await Promise.all([
    first('mySpots', {}),
    first('listPosts', { userId: 'mira' }),
    first('listCases', { status: 'open' }),
    first('listZones', {}),
  ]);
  const [aSpot, aPost, position] = [
    { spotId: spot.id },
    { checkInId: post.id },
    { lat: spot.lat, lng: spot.lng },
  ];

  const tabs = {
    Map: 'No known restriction',
    Feed: / ago/,
    Store: 'Legendary',
    Leaderboard: / XP$/,
    Profile: 'Edit profile',
  };
  const screens = {
    Search: [undefined, 'Where to?'],
    Spot: [aSpot, spot.name],
    AddSpot: [position, /Photos are unavailable/],
    EditSpot: [aSpot, 'Category'],
    CheckIn: [aSpot, /in range/],
    EditCheckIn: [aPost, 'Who can see it'],
    AddPhotos: [aSpot, /Photos are unavailable/],
    Gallery: [aSpot, 'Newest'],
    MyPhotos: [undefined, 'My photos'],
    FittingRoom: [{ itemId: STORE_ITEMS[0].id }, STORE_ITEMS[0].name],
    Wardrobe: [undefined, 'Wardrobe'],
    BudsHistory: [undefined, '+10 Buds'],
    Friends: [undefined, /^@/],
    Blocked: [undefined, /blocked/i],
    Member: [{ userId: 'lena' }, '@lena'],
    Post: [aPost, post.spotName],
    Inbox: [undefined, 'Inbox'],
    EditProfile: [undefined, 'Display name'],
    Achievements: [undefined, 'Achievements'],
    Settings: [undefined, /Push notifications are unavailable/],
    Article: [{ name: 'privacy' }, 'Your location'],
    DeleteAccount: [undefined, 'Delete my account'],
    ReportMember: [undefined, 'Their handle'],
    Moderation: [undefined, /Underage/],
    Case: [{ caseId: openCase.id }, /Underage/],
    Zones: [undefined, zone.name],
    NewZone: [{ ...position, zoom: 16 }, /zone/i],
    ZoneEditor: [{ zoneId: zone.id }, zone.name],
  };
  expect(Object.keys(screens).sort()).toEqual(SCREENS.map(([name]) => name).sort());

  renderApp(position);
  await expectLoaded('Near me');
  for (const [name, text] of Object.entries(tabs)) {
    act(() => navigationRef.navigate('Tabs', { screen: name }));
    await expectLoaded(text);
  }
  for (const [name, [params, text]] of Object.entries(screens)) {
    act(() => navigationRef.dispatch(CommonActions.reset({ routes: [{ name, params }] })));
    await expectLoaded(text);
  }
}, 600_000);
