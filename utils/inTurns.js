/**
 * Runs `work` on each item, a few at a time, and resolves to the results in order. After a failure no more
 * are started, and it rejects only once those under way have ended.
 */
export async function inTurns(items, atOnce, work) {
  const results = [];
  const failures = [];
  let next = 0;
  async function lane() {
    while (next < items.length && !failures.length) {
      const index = next++;
      try {
        results[index] = await work(items[index], index);
      } catch (error) {
        failures.push(error);
      }
    }
  }
  await Promise.all(Array.from({ length: atOnce }, lane));
  if (failures.length) throw failures[0];
  return results;
}
