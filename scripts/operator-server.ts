import { initializeApp } from 'firebase-admin/app';
import { openServer, type Server } from '@/functions/core/server';
import { operator } from '@/functions/operator';
import { loadEnv } from './load-env';
import { Complaint } from './run-script';

/** The project that an operator's script acts on, with Google's application default credentials. */
export function operatorServer(): Promise<Server> {
  const projectId = loadEnv().FIREBASE_PROJECT_ID;
  if (!projectId)
    throw new Complaint('Set FIREBASE_PROJECT_ID, in .env or the environment, to the project to act on.');
  return openServer({ app: initializeApp({ projectId }), clock: Date, ...operator });
}
