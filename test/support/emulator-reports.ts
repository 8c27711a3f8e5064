import { availableParallelism } from 'node:os';
import { PROJECT_ID } from '@/dev/ports';
import { LOCAL_ONLY } from '@/dev/server/environment';

/** The journeys' project, and one for each Jest worker. */
const PROJECTS = [
  PROJECT_ID,
  ...Array.from({ length: availableParallelism() + 1 }, (_, index) => `demo-test-${index + 1}`),
];

export function emulatorReports(name: (project: string) => string) {
  return Promise.all(
    PROJECTS.map(async (project) =>
      (
        await fetch(
          `http://${LOCAL_ONLY.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${project}:${name(project)}`,
        )
      ).json(),
    ),
  );
}
