import { readFile } from 'node:fs/promises';
import { parseDocument } from 'yaml';
import { InputError } from './inputError';

const decodeText = (bytes: Buffer, filePath: string): string => {
  try {
    // TextDecoder drops a byte order mark; `fatal` keeps mis-decoded text from being published.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new InputError(`${filePath} is not UTF-8 text. Save it with the encoding UTF-8.`);
  }
};

/** Text pasted on macOS can hold decomposed accents. URLs must keep their exact characters. */
const normalizeText = (key: string, value: unknown): unknown =>
  typeof value === 'string' && !/url$/i.test(key) ? value.normalize('NFC') : value;

const parseJson = (text: string, filePath: string): unknown => {
  try {
    return JSON.parse(text, normalizeText);
  } catch (error) {
    const reason = (error as SyntaxError).message.replace(
      /at position (\d+).*/,
      (_match, offset: string) => `at line ${text.slice(0, Number(offset)).split('\n').length}`
    );
    throw new InputError(`${filePath} is not valid JSON: ${reason}`);
  }
};

/** JSON.parse silently keeps the last of two equal keys. JSON is YAML, whose parser reports them. */
const assertUniqueKeys = (text: string, filePath: string): void => {
  const duplicate = parseDocument(text).errors.find(error => error.code === 'DUPLICATE_KEY');
  if (duplicate) {
    throw new InputError(`${filePath} has a duplicate key at line ${duplicate.linePos?.[0].line}.`);
  }
};

export const readContentFile = async (filePath: string): Promise<unknown> => {
  const bytes = await readFile(filePath).catch((error: Error) => {
    throw new InputError(`Cannot read ${filePath}: ${error.message}`);
  });
  const text = decodeText(bytes, filePath);
  const content = parseJson(text, filePath);
  assertUniqueKeys(text, filePath);
  return content;
};
