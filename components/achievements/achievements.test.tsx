import { screen } from '@testing-library/react-native';
import { MemberContext } from '@/contexts/member';
import { ACHIEVEMENTS } from '@/domain/achievements/catalogue';
import { useCelebrations } from '@/hooks/feedback/celebration';
import { useToast } from '@/hooks/feedback/toast';
import { renderAsMember } from '@/test/support/render';
import { RankBadge } from '../rewards/rank-badge';
import { AchievementBadge } from './achievement-badge';
import { AchievementHerald } from './achievement-herald';

/** What reaches the phone's renderer, without the ids that differ with each drawing. */
function drawingOf(badge) {
  renderAsMember(badge);
  return JSON.stringify(screen.toJSON()).replace(/_r_\w+?_/g, '');
}

test.each([
  ['achievement', ACHIEVEMENTS.map((each) => <AchievementBadge key="badge" achievement={each} size={64} />)],
  [
    'locked achievement',
    ACHIEVEMENTS.map((each) => <AchievementBadge key="badge" locked achievement={each} size={64} />),
  ],
  ['rank', [1, 2, 5, 9, 10, 120].map((rank) => <RankBadge key="badge" rank={rank} size={64} />)],
])('every %s has a well-formed drawing of its own', (_, badges) => {
  const drawings = badges.map(drawingOf);
  expect(drawingOf(badges[0])).toBe(drawings[0]);
  expect(new Set(drawings).size).toBe(badges.length);
  expect(drawings.filter((drawing) => /NaN|undefined/.test(drawing))).toEqual([]);
});

test('only what is new is celebrated, a waiting reward when it is paid, and the toast stays', () => {
  const herald = (achievementIds, unpaidAchievementIds) => (
    <MemberContext value={{ me: { achievementIds, unpaidAchievementIds } }}>
      <AchievementHerald />
    </MemberContext>
  );
  const toast = { tone: 'reward', title: 'Checked in' };
  useToast.setState({ toast });

  renderAsMember(herald(['first-steps'], []));
  screen.rerender(herald(['first-steps', 'campfire'], ['campfire']));
  screen.rerender(herald(['first-steps', 'campfire'], ['campfire']));
  screen.rerender(herald(['first-steps', 'campfire', 'settled-in'], []));

  expect(useCelebrations.getState().queue.map(({ title, detail }) => [title, detail])).toEqual([
    ['Campfire', 'Rewards wait until your tenth check-in or third spot.'],
    ['Settled In', '+15 Buds, +30 XP'],
    ['+25 Buds, +50 XP', 'For Campfire.'],
  ]);
  expect(useToast.getState().toast).toBe(toast);
});
