export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const corners = { small: 8, control: 12, card: 14, lead: 20, pill: 999 };

export const targets = { least: 48, main: 56 };

/** Tablets and wide browser windows show the app in a column this wide. */
export const COLUMN_WIDTH = 480;
