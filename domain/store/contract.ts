export const storeActions = {};

export const storeRefusals = {};
