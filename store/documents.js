// Stored JSON values. docs/architecture.md lists the format versions.

const FORMAT_VERSION = 1;

/**
 * @typedef {object} StoredDocument
 * @property {string} name
 * @property {(value: unknown) => boolean} isValid
 * @property {boolean} [isLarge] Stored as a file: Android cannot read a key-value entry above 2 MB.
 */

/**
 * Resolves to the stored value, or to null if it is absent or damaged.
 * @param {StoredDocument} document
 */
export async function readDocument({ keyValueStore, files }, { name, isLarge, isValid }) {
  try {
    const text = await (isLarge ? files.readText(`${name}.json`) : keyValueStore.getItem(name));
    if (text === null) return null;
    const { formatVersion, value } = JSON.parse(text);
    if (formatVersion !== FORMAT_VERSION || !isValid(value)) {
      throw new Error(`Content does not match format version ${FORMAT_VERSION}.`);
    }
    return value;
  } catch (error) {
    console.warn(`Cannot read stored document "${name}": ${error.message}`);
    return null;
  }
}

export function serializeDocument(value) {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, value });
}

/**
 * Resolves to whether the value was stored.
 * @param {StoredDocument} document
 */
export async function writeDocument({ keyValueStore, files }, { name, isLarge }, value) {
  const text = serializeDocument(value);
  try {
    await (isLarge ? files.writeText(`${name}.json`, text) : keyValueStore.setItem(name, text));
    return true;
  } catch (error) {
    console.warn(`Cannot write stored document "${name}": ${error.message}`);
    return false;
  }
}
