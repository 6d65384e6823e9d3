import { inflectMorphemes, proposeLemmas } from "./inflection";
import { inferPartOfSpeech } from "./part-of-speech-inference";
import { tokenizeText } from "./tokenizer";

function findRule(form, lemma) {
  const pos = inferPartOfSpeech(lemma);
  return proposeLemmas(form).find(
    (candidate) => candidate.lemma === lemma && candidate.rule.partsOfSpeech.includes(pos),
  )?.rule;
}

test.each([
  ["hundoj", "plural", "hundo"],
  ["hundon", "direct object form", "hundo"],
  ["hundojn", "plural direct object form", "hundo"],
  ["gepatrojn", "direct object form", "gepatroj"],
  ["belaj", "plural", "bela"],
  ["belan", "direct object form", "bela"],
  ["belajn", "plural direct object form", "bela"],
  ["hejmen", "direction form", "hejme"],
  ["min", "direct object form", "mi"],
  ["kion", "direct object form", "kio"],
  ["tiujn", "plural direct object form", "tiu"],
  ["ĉi tiun", "direct object form", "ĉi tiu"],
  ["unuj", "plural", "unu"],
  ["manĝas", "present tense", "manĝi"],
  ["manĝis", "past tense", "manĝi"],
  ["manĝos", "future tense", "manĝi"],
  ["manĝus", "conditional", "manĝi"],
  ["manĝu", "command form", "manĝi"],
  ["manĝanta", "present active participle", "manĝi"],
  ["manĝintoj", "past active participle", "manĝi"],
  ["manĝonte", "future active participle", "manĝi"],
  ["manĝatan", "present passive participle", "manĝi"],
  ["manĝitajn", "past passive participle", "manĝi"],
  ["manĝoto", "future passive participle", "manĝi"],
  ["kor'", "shortened form", "koro"],
  ["l'", "shortened form", "la"],
  ["un'", "shortened form", "unu"],
])("%s is the %s of %s", (form, description, lemma) => {
  expect(findRule(form, lemma)?.description).toBe(description);
});

test.each([
  ["mas", "mi"],
  ["pros", "pri"],
  ["tru", "tri"],
  ["lan", "la"],
  ["manĝin", "manĝi"],
  ["bel'", "bela"],
  ["hunda", "hundo"],
  ["hundo", "hundo"],
  ["granda hundon", "granda hundo"],
])("%s is no form of %s", (form, lemma) => {
  expect(findRule(form, lemma)).toBeUndefined();
});

test("proposes no lemma for a bare ending", () => {
  expect(proposeLemmas("as")).toEqual([]);
});

test.each([
  ["hundo", "hundojn", "hund-ojn"],
  ["Hundo", "hundon", "Hund-on"],
  ["hundo", "hund'", "hund-'"],
  ["manĝi", "manĝis", "manĝ-is"],
  ["manĝi", "manĝintaj", "manĝ-int-aj"],
  ["mi", "min", "mi-n"],
  ["tiu", "tiujn", "tiu-jn"],
  ["ĉi tiu", "ĉi tiun", "ĉi- -tiu-n"],
  ["la", "l'", "l'"],
])("inflects the morphemes of %s for %s", (lemma, form, expected) => {
  const weightByRoot = new Map(["ĉi", "hund", "manĝ", "mi", "tiu"].map((root) => [root, 1]));
  const morphemes = tokenizeText(lemma, { weightByRoot, exceptionByStem: new Map() });
  const inflected = inflectMorphemes(morphemes, findRule(form, lemma.toLowerCase()));
  expect(inflected.map(({ text }) => text).join("-")).toBe(expected);
});
