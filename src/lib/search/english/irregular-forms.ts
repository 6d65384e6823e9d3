import {
  toInflectionRules,
  type InflectionRow,
  type InflectionRule,
} from "@/src/lib/esperanto/inflection";

// Each item is a base word followed by its irregular forms.

const PLURALS = `
  analysis analyses, bacterium bacteria, cactus cacti, calf calves, child children, crisis crises,
  criterion criteria, elf elves, foot feet, fungus fungi, goose geese, half halves, hoof hooves,
  hypothesis hypotheses, index indices, knife knives, leaf leaves, life lives, loaf loaves,
  louse lice, man men, matrix matrices, mouse mice, nucleus nuclei, ox oxen, person people,
  phenomenon phenomena, quiz quizzes, scarf scarves, self selves, shelf shelves, stimulus stimuli,
  thesis theses, thief thieves, tooth teeth, wife wives, wolf wolves, woman women`;

const PRESENT_FORMS = "be am is are, do does, go goes, have has";

const ING_FORMS = "be being, die dying, do doing, go going, lie lying, tie tying, use using";

const PAST_FORMS = `
  arise arose arisen, awake awoke awoken, be was were been, bear bore borne, beat beaten,
  become became, begin began begun, bend bent, bind bound, bite bit bitten, bleed bled,
  blow blew blown, break broke broken, breed bred, bring brought, build built, burn burnt,
  buy bought, can could, catch caught, choose chose chosen, cling clung, come came, creep crept,
  deal dealt, die died, dig dug, do did done, draw drew drawn, dream dreamt, drink drank drunk,
  drive drove driven, dwell dwelt, eat ate eaten, fall fell fallen, feed fed, feel felt,
  fight fought, find found, flee fled, fling flung, fly flew flown, forbid forbade forbidden,
  forget forgot forgotten, forgive forgave forgiven, freeze froze frozen, get got gotten,
  give gave given, go went gone, grind ground, grow grew grown, hang hung, have had, hear heard,
  hide hid hidden, hold held, keep kept, kneel knelt, know knew known, lay laid, lead led,
  leap leapt, learn learnt, leave left, lend lent, lie lay lain lied, light lit, lose lost,
  make made, mean meant, meet met, mistake mistook mistaken, overcome overcame, owe owed, pay paid,
  prove proven, ride rode ridden, ring rang rung, rise rose risen, run ran, say said, see saw seen,
  seek sought, sell sold, send sent, sew sewn, shake shook shaken, shine shone, shoot shot,
  show shown, shrink shrank shrunk, sing sang sung, sink sank sunk, sit sat, slay slew slain,
  sleep slept, slide slid, smell smelt, speak spoke spoken, spell spelt, spend spent, spill spilt,
  spin spun, spit spat, spring sprang sprung, stand stood, steal stole stolen, stick stuck,
  sting stung, stink stank stunk, strike struck, strive strove striven, swear swore sworn,
  sweep swept, swell swollen, swim swam swum, swing swung, take took taken, teach taught,
  tear tore torn, tell told, think thought, throw threw thrown, tie tied, tread trod trodden,
  understand understood, undertake undertook undertaken, use used, wake woke woken,
  wear wore worn, weave wove woven, weep wept, win won, wind wound, withdraw withdrew withdrawn,
  write wrote written`;

const COMPARATIVES = "bad worse, far farther further, good better";

const SUPERLATIVES = "bad worst, far farthest furthest, good best";

function parseForms(table: string, description: string): InflectionRow[] {
  return table.split(",").flatMap((item) => {
    const [baseWord = "", ...forms] = item.trim().split(" ");
    return forms.map((form): InflectionRow => [form, baseWord, description]);
  });
}

/** Each rule replaces a whole word. */
const IRREGULAR_RULES: readonly InflectionRule[] = [
  ...toInflectionRules(["noun"], parseForms(PLURALS, "plural")),
  ...toInflectionRules(["verb"], parseForms(PRESENT_FORMS, "present tense")),
  ...toInflectionRules(["verb"], parseForms(ING_FORMS, "-ing form")),
  ...toInflectionRules(["verb"], parseForms(PAST_FORMS, "past form")),
  ...toInflectionRules(["adj", "adv"], parseForms(COMPARATIVES, "comparative")),
  ...toInflectionRules(["adj", "adv"], parseForms(SUPERLATIVES, "superlative")),
];

const RULE_BY_FORM = new Map(IRREGULAR_RULES.map((rule) => [rule.formEnding, rule]));

export function findIrregularRule(word: string): InflectionRule | undefined {
  return RULE_BY_FORM.get(word);
}
