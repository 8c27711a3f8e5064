import { randomUUID } from 'node:crypto';
import { PROJECT_ID } from '@/dev/ports';
import { LOCAL_ONLY } from '@/dev/server/environment';
import { button, expect, passAgeGate, submitCredentials, test } from '../support/journey';

async function mailsTo(email) {
  const response = await fetch(
    `http://${LOCAL_ONLY.FIREBASE_AUTH_EMULATOR_HOST}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  return (await response.json()).oobCodes.filter((mail) => mail.email === email);
}

test('acceptance check 1: a 17-year-old is blocked, and nothing is stored or sent', async ({
  open,
  world,
}) => {
  const accountsBefore = (await world.auth.listUsers()).users.length;
  const page = await open();
  await expect(page.getByText('Follow your local law')).toBeVisible();
  const sent = [];
  page.on('request', (request) => request.method() !== 'GET' && sent.push(request.url()));

  const birthDate = `${new Date((await world.server()).now).getUTCFullYear() - 17}-01-01`;
  await passAgeGate(page, birthDate);

  await expect(page.getByText('Highground is for adults aged 18 and over.')).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(0);
  expect(sent).toEqual([]);
  expect(JSON.stringify(await page.context().storageState({ indexedDB: true }))).not.toContain(birthDate);
  expect((await world.auth.listUsers()).users).toHaveLength(accountsBefore);
});

test('a new member signs up, resumes an interrupted set-up, and stays signed in', async ({ open }) => {
  const handle = `robin_${randomUUID().slice(0, 6)}`;
  const page = await open();
  await passAgeGate(page);
  await submitCredentials(page, 'Create account', { email: 'robin', password: 'short' });
  await expect(page.getByRole('alert')).toHaveText([/Enter an e-mail address/, 'Use at least 8 characters.']);
  await submitCredentials(page, 'Create account', {
    email: ` ${handle.toUpperCase()}@Example.test `,
    password: 'long enough',
  });

  await page.getByLabel('Handle').fill('LENA');
  await expect(page.getByText('That handle is taken.')).toBeVisible();
  await expect.poll(() => mailsTo(`${handle}@example.test`)).toMatchObject([{ requestType: 'VERIFY_EMAIL' }]);

  await page.reload();
  await page.getByLabel('Handle').fill(`@${handle}`);
  await page.getByLabel('Display name').fill('Robin');
  await page.getByLabel('Date of birth').fill('1992-02-29');
  await button(page, 'Open the map').click();
  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();

  await page.reload();
  await expect(page.getByRole('img', { name: 'Your position' })).toBeVisible();
});

test('a forgotten password is reset by a link that works once', async ({ open, world }) => {
  const member = await world.member();
  const page = await open();
  await passAgeGate(page);
  await submitCredentials(page, 'Sign in', { ...member, password: 'a wrong guess' });
  await expect(page.getByRole('alert')).toContainText("That e-mail and password don't match.");

  await button(page, 'Forgot your password?').click();
  await button(page, 'Send reset link').click();
  await expect(page.getByText('Check your inbox')).toBeVisible();
  const [{ oobLink }] = await mailsTo(member.email);
  const link = oobLink.replace(/&newPassword=.*|$/, '&newPassword=a-new-password');
  expect([(await fetch(link)).ok, (await fetch(link)).ok]).toEqual([true, false]);

  await button(page, 'Back').click();
  await submitCredentials(page, 'Sign in', { ...member, password: 'a-new-password' });
  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
});

test('a sign-in that hangs offers a retry after 15 seconds', async ({ open, world }) => {
  const page = await open();
  await passAgeGate(page);
  await page.route('**/accounts:signInWithPassword*', () => undefined, { times: 1 });
  await submitCredentials(page, 'Sign in', await world.member());
  await expect(button(page, 'Sign in')).toHaveAttribute('aria-busy', 'true');

  await button(page, 'Try again').click();
  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
});
