const percent = (fraction) => `${fraction * 100}%`;

/** The style that puts a view on a box of its parent. */
export const placedAt = ({ x, y, width, height }) => ({
  position: 'absolute',
  left: percent(x),
  top: percent(y),
  width: percent(width),
  height: percent(height),
});
