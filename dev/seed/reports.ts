import type { Stage } from './stage';

export const seedReports: (stage: Stage) => Promise<void> = async () => undefined;
