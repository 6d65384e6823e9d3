import { listFamilyRoots } from "./root-families";
import { listRootTableKeys, tokenizeText } from "./tokenizer";

const ROOTS = `aktiv ban banan bon ĉambr ĉar ĉef de dorm ebl en hund ir mi pont radi san serv sent
  sentem tag tiu urb`.split(/\s+/);

const rootTable = {
  weightByRoot: new Map(ROOTS.map((root) => [root, 10])),
  exceptionByStem: new Map([["sentem", ["sent", "em"]]]),
};

function describeMorphemes(text) {
  return tokenizeText(text, rootTable)
    .map((morpheme) => `${morpheme.kind}(${morpheme.text})`)
    .join(" ");
}

test.each([
  "o",
  "oj",
  "on",
  "ojn",
  "a",
  "aj",
  "an",
  "ajn",
  "e",
  "en",
  "i",
  "as",
  "is",
  "os",
  "us",
  "u",
])("strips the ending -%s", (ending) => {
  expect(describeMorphemes(`san${ending}`)).toBe(`root(san) ending(${ending})`);
});

test.each([
  ["affixes", "malsanulejo", "prefix(mal) root(san) suffix(ul) suffix(ej) ending(o)"],
  ["a root that contains a shorter one", "banano", "root(banan) ending(o)"],
  ["two roots", "ĉefurbo", "root(ĉef) root(urb) ending(o)"],
  ["a linking vowel", "dormoĉambro", "root(dorm) ending(o) root(ĉambr) ending(o)"],
  [
    "a linking vowel that resembles -op-",
    "servoponto",
    "root(serv) ending(o) root(pont) ending(o)",
  ],
  ["a preposition as a prefix", "eniri", "prefix(en) root(ir) ending(i)"],
  ["a suffix as a root", "malebla", "prefix(mal) root(ebl) ending(a)"],
  ["a participle", "irontaj", "root(ir) suffix(ont) ending(aj)"],
  ["an exception", "sentemajn", "root(sent) suffix(em) ending(ajn)"],
  ["a suffix after an exception", "sentemulo", "root(sent) suffix(em) suffix(ul) ending(o)"],
  ["a pronoun", "mi", "root(mi)"],
  ["an inflected correlative", "tiujn", "root(tiu) ending(jn)"],
  ["a conjunction that is spelled like a root", "ĉar", "other(ĉar)"],
  ["the article", "la", "other(la)"],
  ["a function word that ends like an adverb", "tamen", "other(tamen)"],
  ["a function word that ends like a verb", "plus", "other(plus)"],
  ["an unknown root", "malblorgo", "other(malblorg) ending(o)"],
  ["foreign letters", "taxi", "other(taxi)"],
  ["upper case", "MALSana", "prefix(MAL) root(San) ending(a)"],
  ["a phrase", "Bonan tagon!", "root(Bon) ending(an) other( ) root(tag) ending(on) other(!)"],
  ["a bare root before a hyphen", "radi-aktiva", "root(radi) other(-) root(aktiv) ending(a)"],
  ["a prefix entry", "mal-", "prefix(mal) other(-)"],
  ["a suffix entry", "-an-", "other(-) suffix(an) other(-)"],
  ["an ending entry", "-oj", "other(-) ending(oj)"],
  ["a participle entry", "-inta", "other(-) suffix(int) ending(a)"],
  ["no characters", "", ""],
])("splits text with %s", (_case, text, expected) => {
  expect(describeMorphemes(text)).toBe(expected);
});

test("gives each morpheme its offsets", () => {
  expect(tokenizeText("malsana", rootTable)).toEqual([
    { text: "mal", kind: "prefix", start: 0, end: 3 },
    { text: "san", kind: "root", start: 3, end: 6 },
    { text: "a", kind: "ending", start: 6, end: 7 },
  ]);
});

test("lists the roots and stems of a text among its root table keys", () => {
  expect(listRootTableKeys("Sentema dormoĉambro")).toEqual(
    expect.arrayContaining(["sentem", "sent", "dorm", "ĉambr", "dormoĉambr"]),
  );
});

test.each([
  ["Ĉefurbo", "noun", ["ĉef", "urb"]],
  ["tago de hundo", "phrase", ["tag", "hund"]],
  ["mia", "adj", ["mi"]],
  ["ĉar", "conj", []],
])("puts %s (%s) in the families of %j", (headword, pos, expected) => {
  expect(listFamilyRoots(tokenizeText(headword, rootTable), pos)).toEqual(expected);
});
