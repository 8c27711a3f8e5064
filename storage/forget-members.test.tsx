import { forgetMembers } from './forget-members';
import { openMemberCache } from './member-cache';
import { handDeviceTo } from './member-storage';

test('a block drops, once, the copies and reads that mention the member, and no others', async () => {
  await handDeviceTo('ada');
  const cache = openMemberCache('ada');
  const spots = {
    heron: { people: [{ id: 'bo' }] },
    oak: { cover: 'https://media.test/bo/1.jpg' },
    elm: { people: [{ id: 'bobby' }] },
  };
  for (const [id, detail] of Object.entries(spots)) {
    cache.queries.setQueryData([id], detail);
    await cache.copies.setItem(id, JSON.stringify(detail));
  }

  await forgetMembers(cache, ['bo']);
  expect((await cache.copies.entries()).map(([key]) => key)).toEqual(['elm']);
  expect(Object.keys(spots).filter((id) => cache.queries.getQueryData([id]))).toEqual(['elm']);
  cache.queries.clear();

  const afterRestart = openMemberCache('ada');
  await afterRestart.copies.setItem('note', '"bo"');
  await forgetMembers(afterRestart, ['bo', 'bobby']);
  expect((await afterRestart.copies.entries()).map(([key]) => key)).toEqual(['note']);
});
