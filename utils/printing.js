/** The room for a picture under its heading, in points. It fits both A4 and Letter. */
export const PICTURE_AREA = { width: 499, height: 630 };

/** The smallest type whose numbers all survive a fax. */
export const READABLE_POINTS = 9;

/** How many sizes a picture can be made in. Level 0 is the best. */
export const LEVELS = 3;
