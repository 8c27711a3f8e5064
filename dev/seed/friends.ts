import type { Stage } from './stage';

export const seedFriends: (stage: Stage) => Promise<void> = async () => undefined;
