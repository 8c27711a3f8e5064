import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { connect, type Connection } from '@/services/connection';
import { type Ports, PROJECT_ID } from '../ports';

export function connectToEmulators(host: string, ports: Ports, name?: string): Connection {
  const connection = connect({ projectId: PROJECT_ID, apiKey: 'emulator' }, name);
  connectAuthEmulator(connection.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(connection.firestore, host, ports.firestore);
  connectFunctionsEmulator(connection.functions, host, ports.functions);
  return connection;
}
