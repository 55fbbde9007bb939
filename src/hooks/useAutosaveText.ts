import { useState } from 'react';
import { getTextLimitError } from '../domain/textLimit';
import { runDetached } from '../utils/runDetached';

export interface AutosaveTextProps {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

/**
 * Props for a `TextField` that calls `saveText` on every change. A change over the text limit is
 * rejected whole, with an error. After a failed write the text stays; show `StorageFailureStrip`.
 * `initialText` is read once, so mount the field after its record has loaded. `siblingText` is the
 * text of other fields that share the limit with this one.
 */
export const useAutosaveText = (
  initialText: string,
  saveText: (text: string) => Promise<unknown>,
  siblingText = ''
): AutosaveTextProps => {
  const [value, setValue] = useState(initialText);
  const [error, setError] = useState<string>();

  const onChangeText = (text: string): void => {
    const limitError = getTextLimitError(siblingText + text);
    setError(limitError);
    if (limitError) return;
    setValue(text);
    runDetached('Saving text', saveText(text));
  };

  return { value, error, onChangeText };
};
