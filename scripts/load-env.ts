import { existsSync } from 'node:fs';

/** The environment, with `.env` filling in what it lacks. */
export function loadEnv(): NodeJS.ProcessEnv {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return process.env;
}
