import { sanitizeText } from '@triplicate/form-engine';
import { TextField, type TextFieldProps } from '../base';

const MAX_NOTE_LENGTH = 2000;

/** Null for blank `text`. */
export function toNote(text: string): string | null {
  return sanitizeText(text).trim() || null;
}

/** The note that goes with a hand-over. */
export function NoteField(
  props: Pick<TextFieldProps, 'value' | 'onChangeText'>,
): React.JSX.Element {
  return <TextField label="Note (optional)" maxLength={MAX_NOTE_LENGTH} multiline {...props} />;
}
