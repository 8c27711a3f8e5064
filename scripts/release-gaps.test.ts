import { readFileSync } from 'node:fs';
import { releaseGaps } from './release-gaps';

const readText = (file) => readFileSync(file, 'utf8');
const withOperator = (source) => (file) =>
  file.endsWith('operator.ts') ? `export const operator = ${source};` : readText(file);
const supplied = withOperator("{ media: store, push, mediaPrefixes: ['https://a/'] } // media: null");
const env = {
  FIREBASE_API_KEY: 'a',
  FIREBASE_PROJECT_ID: 'b',
  FIREBASE_APP_ID: 'c',
  GOOGLE_MAPS_IOS_KEY: 'd',
  GOOGLE_MAPS_ANDROID_KEY: 'e',
  APP_IDENTIFIER: 'f',
  EAS_PROJECT_ID: 'g',
  CONTACT_EMAIL: 'team@example.test',
};

test('a complete release lacks nothing', () => {
  expect(releaseGaps(env, supplied)).toEqual([]);
});

test.each(Object.keys(env))('a missing %s is named', (name) => {
  expect(releaseGaps({ ...env, [name]: '' }, supplied)).toEqual([`${name} is not set`]);
});

test('a missing adapter is named for the app and for the server', () => {
  expect(releaseGaps(env, withOperator('{ media: store, push: null }'))).toEqual([
    'app/operator.ts lacks a PushGateway',
    'functions/operator.ts lacks a PushGateway',
  ]);
});

test('settings that cannot work are named', () => {
  expect(releaseGaps({ ...env, CONTACT_EMAIL: 'us', FIREBASE_PROJECT_ID: 'demo-x' }, supplied)).toEqual([
    expect.stringContaining('CONTACT_EMAIL'),
    expect.stringContaining('emulators'),
  ]);
});
