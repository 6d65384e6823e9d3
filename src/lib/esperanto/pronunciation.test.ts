import { getPronunciation } from "./pronunciation";

function formatSyllables(syllables) {
  return syllables
    .map(({ text, isStressed }) => (isStressed ? text.toUpperCase() : text))
    .join("-");
}

test.each([
  ["hundo", "HUN-do"],
  ["malsanulejo", "mal-sa-nu-LE-jo"],
  ["familio", "fa-mi-LI-o"],
  ["patro", "PA-tro"],
  ["akvo", "A-kvo"],
  ["ekstra", "EKS-tra"],
  ["antaŭe", "an-TAŬ-e"],
  ["hodiaŭ", "ho-DI-aŭ"],
  ["tiujn", "TI-ujn"],
  ["scii", "SCI-i"],
  ["kaj", "kaj"],
  ["Bonan tagon!", "BO-nan TA-gon"],
])("divides and stresses %s as %s", (headword, expected) => {
  expect(getPronunciation(headword).words.map(formatSyllables).join(" ")).toBe(expected);
});

test.each([
  ["paco", "ˈpatso"],
  ["eĥoŝanĝo", "exoˈʃandʒo"],
  ["ĉiuĵaŭde", "tʃiuˈʒawde"],
  ["Ĉu vere?", "tʃu ˈvere"],
])("transcribes %s as /%s/", (headword, expected) => {
  expect(getPronunciation(headword).ipa).toBe(expected);
});

test.each(["-ej-", "mal-", "UEA", "k.t.p.", "taxi", "42", ""])(
  "gives no pronunciation for %j",
  (headword) => {
    expect(getPronunciation(headword)).toBeNull();
  },
);
