import { FORMAT, parseValue, partsOf } from './keys';

/**
 * The step at index n takes format n + 1 to the next: `(type, value) => value`, called for each key.
 * A step is run again if the app stops half-way, so it must leave an already upgraded value as it is.
 */
export const MIGRATIONS = [];

export async function migrate(keyValue, from, migrations) {
  const keys = (await keyValue.keys()).filter((key) => key !== FORMAT);
  for (let version = from; version <= migrations.length; version += 1) {
    for (const key of keys) {
      const [text] = await keyValue.getMany([key]).catch(() => []);
      // Parsed without a type, because the shapes describe only the newest format.
      const value = parseValue('', text);
      if (value === undefined) continue;
      const upgraded = JSON.stringify(migrations[version - 1](partsOf(key).type, value));
      if (upgraded !== text) await keyValue.set(key, upgraded);
    }
    await keyValue.set(FORMAT, String(version + 1));
  }
}
