import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from './create-functions';
import { operator } from './operator';

export const { api, places, written, sweep } = createFunctions({
  app: initializeApp(),
  clock: Date,
  ...operator,
});
