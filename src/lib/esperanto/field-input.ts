/** The state of a converting text field. */
export interface FieldInput {
  /** The keystrokes, from which a conversion can be undone. */
  typedText: string;
  /** The text that the field shows. */
  fieldText: string;
}

export type ConvertText = (typedText: string) => string;

export const EMPTY_FIELD_INPUT: FieldInput = { typedText: "", fieldText: "" };

export function createFieldInput(typedText: string, convertText: ConvertText): FieldInput {
  return { typedText, fieldText: convertText(typedText) };
}

/** Returns the state after the user changes the field's text to `editedText`. */
export function applyFieldEdit(
  input: FieldInput,
  editedText: string,
  convertText: ConvertText,
): FieldInput {
  const { typedText, fieldText } = input;
  if (editedText === fieldText) return input;

  const isKeystroke = editedText.slice(0, -1) === fieldText;
  if (isKeystroke) return createFieldInput(typedText + editedText.slice(-1), convertText);

  const isBackspace = editedText === fieldText.slice(0, -1);
  if (isBackspace) {
    const keystrokeCount = typedText.endsWith(fieldText.slice(-1)) ? 1 : 2;
    // Converting again could change a second character: "ship" would become "ŝi".
    return { typedText: typedText.slice(0, -keystrokeCount), fieldText: editedText };
  }
  return createFieldInput(editedText, convertText);
}
