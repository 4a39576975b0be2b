/** A second call with the same key, such as a double tap, joins the first instead of repeating it. */
export function joining(action) {
  const underWay = new Map();
  return (key) => {
    if (!underWay.has(key))
      underWay.set(
        key,
        action(key).finally(() => underWay.delete(key)),
      );
    return underWay.get(key);
  };
}
