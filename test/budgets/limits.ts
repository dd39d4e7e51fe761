export const MAX_LAUNCH_STATEMENT_COUNT = 15;
export const MAX_SCREEN_STATEMENT_COUNT = 6;
export const MAX_TAP_COUNTS = {
  newVisit: 3,
  camera: 1,
  signature: 3,
  shareSheet: 1,
};
