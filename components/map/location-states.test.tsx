import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { offsetBy } from '@/domain/geo/point';
import { useFollowPosition, usePosition } from '@/hooks/location/use-position';
import { renderAsMember } from '@/test/support/render';
import { LocationNotice } from './location-notice';
import { NearRow } from './near-row';

const fix = { lat: 50, lng: 6, accuracyM: 3000, mocked: false };

test.each([
  [{ access: 'denied', fix: null, lost: false }, 'The map starts in Berlin.', 'Open settings'],
  [{ access: 'approximate', fix, lost: false }, 'Your location is approximate', 'Open settings'],
  [{ access: 'precise', fix: null, lost: true }, "Your position couldn't be found", 'Try again'],
  [{ access: 'unasked', fix: null, lost: false }, 'The map starts in Berlin.', 'Turn on'],
])('%j says "%s" and offers "%s"', async (position, message, action) => {
  const [settings, findMe] = [jest.spyOn(Linking, 'openSettings').mockReset().mockResolvedValue(), jest.fn()];
  usePosition.setState({ access: 'unasked' });
  renderAsMember(<LocationNotice onFindMe={findMe} />);
  await screen.findByText(/Berlin/);

  act(() => usePosition.setState(position));
  expect(screen.getByText(message)).toBeTruthy();
  fireEvent.press(screen.getByRole('button', { name: action }));
  expect(action === 'Open settings' ? settings : findMe).toHaveBeenCalledTimes(1);
});

test('a position from before the app was left is dropped when no new one comes', async () => {
  const location = {
    access: async () => 'precise',
    current: () => Promise.reject(new Error('No signal')),
    watch: async () => jest.fn(),
  };
  function Following() {
    useFollowPosition();
    return null;
  }
  usePosition.setState({ access: 'precise', fix, lost: false });
  renderAsMember(<Following />, { adapters: { location } });
  await waitFor(() => expect(usePosition.getState()).toMatchObject({ fix: null, lost: true }));
});

test('a row offers Check in only in range, and only on a precise position', async () => {
  const pin = {
    id: 'a',
    name: 'Heron Bench',
    category: 'bench',
    ratingAvg: 0,
    ratingCount: 0,
    ...offsetBy(fix, 150, 0),
  };
  const offered = () => screen.queryByRole('button', { name: 'Check in at Heron Bench' }) !== null;
  usePosition.setState({ access: 'precise', fix });
  renderAsMember(<NearRow pin={pin} cover={null} onPress={jest.fn()} />);
  await screen.findByText('150 m · 2 min walk');
  expect(offered()).toBe(true);

  act(() => usePosition.setState({ access: 'approximate' }));
  expect(offered()).toBe(false);
  act(() => usePosition.setState({ access: 'precise', fix: { ...fix, ...offsetBy(fix, -60, 0) } }));
  expect(offered()).toBe(false);
});
