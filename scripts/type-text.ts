import {
  applyFieldEdit,
  EMPTY_FIELD_INPUT,
  type ConvertText,
  type FieldInput,
} from "@/src/lib/esperanto/field-input";
import { MAX_QUERY_LENGTH } from "@/src/lib/search/search-query";

/** Returns the state of the search field after `text` is typed into it key by key. */
export function typeText(text: string, convertText: ConvertText): FieldInput {
  let input = EMPTY_FIELD_INPUT;
  for (const key of text) {
    input = applyFieldEdit(input, (input.fieldText + key).slice(0, MAX_QUERY_LENGTH), convertText);
  }
  return input;
}
