/** The palette's colours that text and icons may take. */
export type Tone =
  'ink' | 'secondary' | 'muted' | 'accent' | 'onAccent' | 'info' | 'warning' | 'danger' | 'violet';

export const TAB_BAR_HEIGHT = 76;
export const POST_BUTTON_RISE = 18;
export const GUTTER = 20;

/** In a wide browser window the app is a column of this width (the class `max-w-xl`). */
export const MAX_APP_WIDTH = 576;
