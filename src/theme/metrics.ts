export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { card: 24, row: 20, button: 16, token: 10, pill: 999 } as const;

export const shadows = {
  card: '0 6px 14px rgba(15, 23, 42, 0.08)',
  control: '0 3px 6px rgba(15, 23, 42, 0.06)',
} as const;

export const durationsMs = { press: 100, transition: 200 } as const;

export const BUTTON_HEIGHT = 50;
export const MIN_TOUCH_TARGET = 44;
/** From this window width, screens use a grid or two panes. */
export const WIDE_WINDOW_WIDTH = 640;
/** The widest that a form or a paragraph gets. */
export const READABLE_WIDTH = 520;
