import { readFile } from 'node:fs/promises';
import { InputError } from './inputError';

const decodeText = (bytes: Buffer, filePath: string): string => {
  try {
    // TextDecoder drops a byte order mark; `fatal` keeps mis-decoded text from being published.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new InputError(`${filePath} is not UTF-8 text. Save it with the encoding UTF-8.`);
  }
};

const parseJson = (text: string, filePath: string): unknown => {
  try {
    return JSON.parse(text);
  } catch (error) {
    const reason = (error as SyntaxError).message.replace(
      /at position (\d+).*/,
      (_match, offset: string) => `at line ${text.slice(0, Number(offset)).split('\n').length}`
    );
    throw new InputError(`${filePath} is not valid JSON: ${reason}`);
  }
};

export const readContentFile = async (filePath: string): Promise<unknown> => {
  const bytes = await readFile(filePath).catch((error: Error) => {
    throw new InputError(`Cannot read ${filePath}: ${error.message}`);
  });
  return parseJson(decodeText(bytes, filePath), filePath);
};
