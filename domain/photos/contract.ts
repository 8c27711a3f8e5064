export const photoActions = {};

export const photoRefusals = {
  'foreign-media': "That photo wasn't uploaded from your account. Add it again.",
};
