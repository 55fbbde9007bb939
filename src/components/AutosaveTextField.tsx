import type { ComponentProps, ReactElement } from 'react';
import { useAutosaveText } from '../hooks/useAutosaveText';
import { TextField } from './TextField';

interface AutosaveTextFieldProps extends Omit<
  ComponentProps<typeof TextField>,
  'value' | 'error' | 'onChangeText' | 'maxLength'
> {
  /** Read once. Change the field's `key` to show another record. */
  initialText: string;
  /** The text of other fields that share the limit with this one. */
  siblingText?: string;
  onSave: (text: string) => Promise<unknown>;
}

/** A multi-line field that saves on every change and enforces the text limit. */
export const AutosaveTextField = ({
  initialText,
  siblingText,
  onSave,
  ...fieldProps
}: AutosaveTextFieldProps): ReactElement => {
  const textProps = useAutosaveText(initialText, onSave, siblingText);
  return <TextField multiline {...fieldProps} {...textProps} />;
};
