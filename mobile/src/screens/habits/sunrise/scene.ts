/** The scene's own coordinates. It is scaled to cover the card, from its bottom right corner. */
export const SCENE_WIDTH = 360;
export const SCENE_HEIGHT = 156;

export const SCENE_PROPS = {
  width: '100%',
  height: '100%',
  viewBox: `0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`,
  preserveAspectRatio: 'xMaxYMax slice',
} as const;
