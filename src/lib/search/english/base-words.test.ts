import { proposeBaseWords } from "./base-words";

function listDescriptions(form, baseWord) {
  return proposeBaseWords(form)
    .filter(({ lemma }) => lemma === baseWord)
    .map(({ rule }) => rule.description);
}

test.each([
  ["dogs", "plural", "dog"],
  ["cities", "plural", "city"],
  ["churches", "plural", "church"],
  ["boxes", "plural", "box"],
  ["potatoes", "plural", "potato"],
  ["firemen", "plural", "fireman"],
  ["mice", "plural", "mouse"],
  ["knives", "plural", "knife"],
  ["ice creams", "plural", "ice cream"],
  ["eats", "present tense", "eat"],
  ["is", "present tense", "be"],
  ["goes", "present tense", "go"],
  ["walked", "past form", "walk"],
  ["loved", "past form", "love"],
  ["tried", "past form", "try"],
  ["stopped", "past form", "stop"],
  ["went", "past form", "go"],
  ["written", "past form", "write"],
  ["gave up", "past form", "give up"],
  ["hoping", "-ing form", "hope"],
  ["hopping", "-ing form", "hop"],
  ["dying", "-ing form", "die"],
  ["looking for", "-ing form", "look for"],
  ["bigger", "comparative", "big"],
  ["better", "comparative", "good"],
  ["happiest", "superlative", "happy"],
  ["colour", "British spelling", "color"],
  ["neighbours", "plural", "neighbor"],
  ["organised", "past form", "organize"],
])("%s is the %s of %s", (form, description, baseWord) => {
  expect(listDescriptions(form, baseWord)).toContain(description);
});

test.each([
  ["bed", "be"],
  ["bus", "bu"],
  ["boss", "bos"],
  ["news", "new"],
  ["seed", "see"],
  ["number", "numb"],
  ["hoping", "hop"],
  ["cared", "car"],
  ["mice trap", "mouse trap"],
])("%s is no form of %s", (form, baseWord) => {
  expect(listDescriptions(form, baseWord)).toEqual([]);
});
