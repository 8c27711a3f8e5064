export const privacyActions = {};

export const privacyRefusals = {};
