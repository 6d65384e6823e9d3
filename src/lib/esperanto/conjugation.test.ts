import {
  conjugateVerb,
  inferTransitivity,
  isInfinitive,
  PARTICIPLE_ENDINGS,
  PARTICIPLES,
  VERB_FORMS,
} from "./conjugation";
import { joinMorphemes } from "./morpheme";
import { tokenizeText } from "./tokenizer";

function tokenizeVerb(infinitive) {
  const weightByRoot = new Map(["manĝ", "navig", "san"].map((root) => [root, 1]));
  return tokenizeText(infinitive, { weightByRoot, exceptionByStem: new Map() });
}

test.each([
  ["Infinitive", "manĝi"],
  ["Present", "manĝas"],
  ["Past", "manĝis"],
  ["Future", "manĝos"],
  ["Conditional", "manĝus"],
  ["Volitive", "manĝu"],
])("the %s form of manĝi is %s", (name, expected) => {
  const { ending } = VERB_FORMS.find((form) => form.name === name);
  expect(joinMorphemes(conjugateVerb(tokenizeVerb("manĝi"), ending))).toBe(expected);
});

test.each([
  ["present", "active", ["manĝanta", "manĝanto", "manĝante"]],
  ["past", "active", ["manĝinta", "manĝinto", "manĝinte"]],
  ["future", "active", ["manĝonta", "manĝonto", "manĝonte"]],
  ["present", "passive", ["manĝata", "manĝato", "manĝate"]],
  ["past", "passive", ["manĝita", "manĝito", "manĝite"]],
  ["future", "passive", ["manĝota", "manĝoto", "manĝote"]],
])("the %s %s participles of manĝi are %j", (tense, voice, expected) => {
  const { suffix } = PARTICIPLES.find((row) => row.tense === tense && row.voice === voice);
  const forms = PARTICIPLE_ENDINGS.map(({ ending }) =>
    conjugateVerb(tokenizeVerb("manĝi"), ending, suffix),
  );
  expect(forms.map(joinMorphemes)).toEqual(expected);
});

test("marks the suffix and the ending of a participle", () => {
  expect(conjugateVerb(tokenizeVerb("manĝi"), "a", "int")).toEqual([
    { text: "manĝ", kind: "root", start: 0, end: 4 },
    { text: "int", kind: "suffix", start: 4, end: 7 },
    { text: "a", kind: "ending", start: 7, end: 8 },
  ]);
});

test("conjugates a verb with an unknown root", () => {
  expect(joinMorphemes(conjugateVerb(tokenizeVerb("gugli"), "os"))).toBe("guglos");
});

test.each([
  ["manĝi", "verb", true],
  ["pluvas", "verb", false],
  ["sin teni", "verb", false],
  ["pri", "prep", false],
])("isInfinitive(%j, %j) is %s", (headword, pos, expected) => {
  expect(isInfinitive(headword, pos)).toBe(expected);
});

test.each([
  ["sanigi", "transitive"],
  ["resaniĝi", "intransitive"],
  ["manĝi", null],
  ["navigi", null],
])("the inferred transitivity of %s is %s", (infinitive, expected) => {
  expect(inferTransitivity(tokenizeVerb(infinitive))).toBe(expected);
});
