export const moderationActions = {};

export const moderationRefusals = {};
