import path from 'node:path';
import { LOOPBACK, portsAt, PROJECT_ID } from '../ports';

export const PORT_OFFSET = Number(process.env.PORT_OFFSET ?? 0);
export const PORTS = portsAt(PORT_OFFSET);

export const GENERATED_SAMPLE = path.resolve('.local/sample-town');
export const SAMPLE_DIR = path.resolve(process.env.SAMPLE_DIR || GENERATED_SAMPLE);

/** Points the Admin SDK at the emulators, and keeps every tool from calling out. */
export const LOCAL_ONLY = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
};
