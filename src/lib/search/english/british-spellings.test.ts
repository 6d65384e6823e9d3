import { toAmericanSpelling } from "./british-spellings";

test.each([
  ["favourite", "favorite"],
  ["neighbourhood", "neighborhood"],
  ["kilometres", "kilometers"],
  ["realise", "realize"],
  ["organisation", "organization"],
  ["analyse", "analyze"],
  ["catalogue", "catalog"],
  ["defence", "defense"],
  ["traveller", "traveler"],
  ["encyclopaedia", "encyclopedia"],
  ["foetus", "fetus"],
  ["skilful", "skillful"],
  ["jewellery", "jewelry"],
  ["practise", "practice"],
  ["ploughed", "plowed"],
  ["grey colour", "gray color"],
])("the American spelling of %s is %s", (british, american) => {
  expect(toAmericanSpelling(british)).toBe(american);
});

test.each(["four", "hour", "acre", "rise", "fence", "shoe", "poet", "greyhound", "mummy", "color"])(
  "keeps the spelling of %s",
  (word) => {
    expect(toAmericanSpelling(word)).toBe(word);
  },
);
