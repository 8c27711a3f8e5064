import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth } from 'firebase/auth';
import { type Firestore, getFirestore } from 'firebase/firestore';
import { type Functions, getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '@/domain/actions';
import { authPersistence } from './auth-persistence';

export interface Connection {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function connect(options: FirebaseOptions, name?: string): Connection {
  const app = initializeApp(options, name);
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
