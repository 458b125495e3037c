/** `text-font` names. `MapSurface` maps them to the bundled font files. */
export const REGULAR_FONT = 'Fira Sans Regular';
export const SEMIBOLD_FONT = 'Fira Sans SemiBold';
