import { randomInt } from 'node:crypto';
import { test as base, expect } from '@playwright/test';
import { LOOPBACK } from '@/dev/ports';
import { emailOf, SAMPLE_PASSWORD } from '@/dev/seed/members';
import { samplePhotoFiles } from '@/dev/seed/sample-folder';
import { uploadPhoto } from '@/dev/seed/upload-photo';
import { devDeps } from '@/dev/server/deps';
import { PORTS } from '@/dev/server/environment';
import { InProcessBackend } from '@/dev/server/in-process';
import { nth } from '@/dev/world/dice';
import { castFor } from './cast';

export { expect };

/** The browser itself logs each refused or failed request. The app's handling of those is what journeys test. */
const BROWSER_NOISE = /^Failed to load resource: (net::ERR_|the server responded with a status of 4)/;
const FIRESTORE_OFFLINE = /Could not reach Cloud Firestore backend/;

let photosMade = 0;

async function realPhoto(userId) {
  return uploadPhoto(userId, nth(await samplePhotoFiles('bench'), photosMade++));
}

export function sampleMember(id) {
  return { id, email: emailOf({ id }), password: SAMPLE_PASSWORD };
}

export function button(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function standAt(page, { lat, lng }) {
  return page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy: 8 });
}

export async function passAgeGate(page, birthDate = '1990-06-15') {
  await page.getByLabel('Date of birth').fill(birthDate);
  await button(page, 'Continue').click();
}

export async function submitCredentials(page, mode, { email, password }) {
  await page.getByRole('radio', { name: mode }).click();
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button(page, mode).click();
}

export const test = base.extend({
  /** Makes people and spots on the running stack, whose triggers are real. `here` is far from other tests'. */
  // eslint-disable-next-line no-empty-pattern
  world: async ({}, provide) => {
    const here = { lat: 47 + randomInt(8000) / 1000, lng: 22 + randomInt(14000) / 1000 };
    await provide({
      ...castFor(new InProcessBackend(devDeps()), here, realPhoto),
      /** Also runs the sweeps. An open page learns the new time when it is reloaded. */
      advance: async (milliseconds) =>
        expect(
          (await fetch(`http://${LOOPBACK}:${PORTS.files}/clock/${milliseconds}`, { method: 'POST' })).status,
        ).toBe(200),
    });
  },

  /**
   * Opens the app in a browser of its own, signed in through the form if `as` is given. With `at`, the device's
   * location is used (null denies it); without, the sample town's. A console error fails the test.
   */
  open: async ({ browser, contextOptions }, provide) => {
    const contexts = [];
    const errors = [];
    await provide(async ({ as, at, path = '/', ...options } = {}) => {
      const context = await browser.newContext({
        ...contextOptions,
        permissions: at ? ['geolocation'] : [],
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (event) => errors.push(event.error().stack));
      context.on('console', (message) => {
        if (
          message.type() === 'error' &&
          ![BROWSER_NOISE, FIRESTORE_OFFLINE].some((noise) => noise.test(message.text()))
        )
          errors.push(message.text());
      });
      const page = await context.newPage();
      if (at) await standAt(page, at);
      await page.goto(
        `${path}${path.includes('?') ? '&' : '?'}panel=off${at === undefined ? '' : '&location=device'}`,
      );
      if (as) {
        await passAgeGate(page);
        await submitCredentials(page, 'Sign in', as);
        await expect(page.getByRole('tablist', { includeHidden: true })).toBeAttached();
      }
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors, 'console errors').toEqual([]);
  },
});
