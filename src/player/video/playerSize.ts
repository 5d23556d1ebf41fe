/** YouTube requires an embedded player of at least this width and height, in points. */
export const MIN_PLAYER_SIZE = 200;
