import { geohashOf } from '@/domain/geo/cells';
import { LEAF_LENGTH } from '@/domain/map/tiles';
import { capture } from '../support/capture';
import { choose } from '../support/choose';
import { button, expect, test } from '../support/journey';

const tab = (page, name) => page.getByRole('tab', { name }).click();

async function look(page, name, text) {
  await expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
  await capture(page, name);
}

/** Answers for the server, for states that the shared sample world is never in. */
function answerWith(page, replies) {
  return page.route('**/api', (route) => {
    const json = replies[route.request().postDataJSON()?.data.action];
    return json ? route.fulfill({ json, headers: { 'access-control-allow-origin': '*' } }) : route.fallback();
  });
}

test('a brand-new account', async ({ open, world }) => {
  const page = await open({ as: await world.member({ displayName: 'Robin' }), path: '/inbox' });
  await capture(page, 'inbox-empty');
  await button(page, 'Back').click();
  await tab(page, 'Store');
  await look(page, 'store-new', 'Affordable');
  await tab(page, 'Profile');
  for (const part of ['Strains', 'Spots', 'Photos']) {
    await choose(page, part);
    await capture(page, `profile-new-${part.toLowerCase()}`);
  }
  await button(page, 'See all achievements').click();
  await capture(page, 'achievements-new');
  await page.goto('/buds');
  await look(page, 'buds-history-empty', /No Buds yet/);
});

test('a suspended member', async ({ open, world }) => {
  const [member, reporter, moderator, spot] = await Promise.all([
    world.member({ displayName: 'Robin' }),
    world.member(),
    world.moderator(),
    world.spot({ name: 'Heron Bench' }),
  ]);
  const target = { targetType: 'user', targetId: member.id };
  await reporter.call('report', { ...target, reason: 'spam' });
  await moderator.call('decideCase', { ...target, verdict: 'suspend', term: 3, reason: 'No adverts.' });

  const page = await open({ as: member, at: spot });
  await look(page, 'suspended-map', /^Suspended until/);
  for (const [name, path, text = /^Suspended until/] of [
    ['store', '/store'],
    ['profile', '/profile'],
    ['spot', `/spot/${spot.id}`],
    ['inbox', '/inbox', /No adverts/],
    ['check-in', `/spot/${spot.id}/check-in`],
  ]) {
    await page.goto(path);
    await look(page, `suspended-${name}`, text);
  }
  await expect(button(page, 'Post check-in')).toBeDisabled();
});

test('offline, with nothing opened before', async ({ open, world }) => {
  const [member, spot] = await Promise.all([
    world.member({ displayName: 'Robin' }),
    world.spot({ name: 'Heron Bench' }),
  ]);
  const page = await open({ as: member, at: spot });
  await expect(button(page, 'Heron Bench, Bench')).toBeAttached();
  await page.context().setOffline(true);
  await look(page, 'offline-map', 'Offline');
  for (const name of ['Feed', 'Store', 'Leaderboard', 'Profile']) {
    await tab(page, name);
    await look(page, `offline-${name.toLowerCase()}`, /offline/i);
  }
});

test('reads that fail', async ({ open, world }) => {
  const member = await world.member();
  const tile = world.firestore.doc(`mapTiles/${geohashOf(world.here).slice(0, LEAF_LENGTH)}`);
  await tile.set({ packed: 'damaged' });
  const page = await open({ as: member, at: world.here });
  await look(page, 'failed-map', "Spots couldn't be loaded");
  await tile.delete();
  const spot = await world.spot({ name: 'Heron Bench' });
  await expect(button(page, 'Heron Bench, Bench')).toBeAttached();
  await expect(page.getByText("Spots couldn't be loaded")).toBeHidden();

  await answerWith(page, { getSpot: { error: { status: 'INTERNAL', details: { code: 'unexpected' } } } });
  await page.goto(`/spot/${spot.id}`);
  await look(page, 'failed-spot', "That didn't load");
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(page.getByRole('heading', { name: 'Heron Bench' }).first()).toBeVisible();

  await page.goto('/spot/never-was');
  await look(page, 'missing-spot', 'It may have been deleted or hidden.');
});

test('a console with nothing to do', async ({ open, world }) => {
  const page = await open({ as: await world.moderator(), path: '/settings' });
  const none = { result: { items: [], next: null } };
  await answerWith(page, { listCases: none, listSuspended: none, listModerationLog: none, listZones: none });
  await button(page, 'Moderator console').click();
  await look(page, 'moderation-empty', 'All clear');
  await button(page, 'Reason: All reasons').click();
  await capture(page, 'moderation-filter');
  await choose(page, 'Spam');
  await look(page, 'moderation-no-match', 'No reports match');
  await choose(page, 'People');
  await look(page, 'moderation-people-empty', 'Nobody is suspended.');
  await choose(page, 'Log');
  await look(page, 'moderation-log-empty', 'No decisions yet');
  await page.goto('/zones');
  await look(page, 'zones-empty', /No zones/);
});
