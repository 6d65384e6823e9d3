import { convertXPairs } from "./conversion";
import { applyFieldEdit, createFieldInput } from "./field-input";

/** Like Auto, converts "sh" only in the whole words "shi" and "shipo". */
function convertText(typedText) {
  return convertXPairs(typedText).replace(/\bsh(?=i\b|ipo\b)/g, "ŝ");
}

test.each([
  ["a key that completes a pair", "c", "cx", "cx", "ĉ"],
  ["a key after a converted pair", "cx", "ĉe", "cxe", "ĉe"],
  ["a key that disproves a conversion", "shi", "ŝip", "ship", "ship"],
  ["a key that proves a conversion", "ship", "shipo", "shipo", "ŝipo"],
  ["a space after a converted word", "shi", "ŝi ", "shi ", "ŝi "],
  ["backspace over a plain letter", "cxe", "ĉ", "cx", "ĉ"],
  ["backspace over a converted pair", "mangx", "man", "man", "man"],
  ["backspace that leaves a convertible word", "ship", "shi", "shi", "shi"],
  ["backspace that leaves a converted prefix", "shipo", "ŝip", "ship", "ŝip"],
  ["backspace over an emoji", "a😀", "a", "a", "a"],
  ["a paste", "", "cxu sxi", "cxu sxi", "ĉu ŝi"],
  ["an insertion in the middle", "cxu mangi", "ĉu mangxi", "ĉu mangxi", "ĉu manĝi"],
  ["a deletion in the middle", "cxefo", "ĉfo", "ĉfo", "ĉfo"],
  ["clearing the field", "cxefo", "", "", ""],
  ["an event with unchanged text", "cxefo", "ĉefo", "cxefo", "ĉefo"],
])("applies %s", (_case, initialTypedText, editedText, typedText, fieldText) => {
  const input = createFieldInput(initialTypedText, convertText);
  expect(applyFieldEdit(input, editedText, convertText)).toEqual({ typedText, fieldText });
});
