export const achievementActions = {};
