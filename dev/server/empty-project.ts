import { LOCAL_ONLY } from './environment';

/** Deletes every document and sign-in of one project on the emulators. */
export async function emptyProject(projectId: string): Promise<void> {
  const project = `emulator/v1/projects/${projectId}`;
  for (const url of [
    `http://${LOCAL_ONLY.FIRESTORE_EMULATOR_HOST}/${project}/databases/(default)/documents`,
    `http://${LOCAL_ONLY.FIREBASE_AUTH_EMULATOR_HOST}/${project}/accounts`,
  ]) {
    const response = await fetch(url, { method: 'DELETE' });
    if (!response.ok) throw new Error(`${url} answered ${response.status}`);
  }
}
