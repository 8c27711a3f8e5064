export const friendActions = {};

export const friendRefusals = {};
