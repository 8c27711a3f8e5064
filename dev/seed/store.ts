import type { Stage } from './stage';

export const seedStore: (stage: Stage) => Promise<void> = async () => undefined;
