type AffixKind = "prefix" | "suffix";

export interface Affix {
  text: string;
  kind: AffixKind;
  /** Short enough to stand in a sum such as "dog + offspring + small". */
  meaning: string;
  example: string;
  /** Scientific and unofficial affixes, which many unrelated roots appear to contain. */
  isTechnical: boolean;
}

type AffixRow = readonly [text: string, meaning: string, example: string];

const PREFIXES: readonly AffixRow[] = [
  ["bo", "in-law", "bopatro"],
  ["dis", "apart", "disdoni"],
  ["ek", "suddenly", "ekvidi"],
  ["eks", "former", "eksedzo"],
  ["fi", "shameful", "fihomo"],
  ["ge", "both sexes", "gepatroj"],
  ["mal", "opposite", "malbona"],
  ["mis", "wrongly", "miskompreni"],
  ["ne", "not", "nevidebla"],
  ["pra", "remote in time", "praavo"],
  ["re", "again", "relegi"],
];

const SUFFIXES: readonly AffixRow[] = [
  ["aĉ", "awful", "domaĉo"],
  ["ad", "ongoing action", "kantado"],
  ["aĵ", "thing", "manĝaĵo"],
  ["an", "member", "urbano"],
  ["ant", "doing", "lernanto"],
  ["ar", "group", "arbaro"],
  ["at", "being done", "amata"],
  ["ĉj", "dear (male)", "paĉjo"],
  ["ebl", "possible", "videbla"],
  ["ec", "quality", "amikeco"],
  ["eg", "great", "varmega"],
  ["ej", "place", "lernejo"],
  ["em", "inclined to", "parolema"],
  ["end", "must be done", "pagenda"],
  ["er", "particle", "sablero"],
  ["estr", "leader", "urbestro"],
  ["et", "small", "dometo"],
  ["id", "offspring", "katido"],
  ["ig", "make", "purigi"],
  ["iĝ", "become", "ruĝiĝi"],
  ["il", "tool", "tranĉilo"],
  ["in", "female", "patrino"],
  ["ind", "worthy", "aminda"],
  ["ing", "holder", "kandelingo"],
  ["int", "having done", "pasinta"],
  ["ism", "doctrine", "naciismo"],
  ["ist", "professional", "dentisto"],
  ["it", "done", "fermita"],
  ["nj", "dear (female)", "panjo"],
  ["obl", "times", "duobla"],
  ["on", "fraction", "duono"],
  ["ont", "about to do", "venonta"],
  ["op", "in a group of", "duope"],
  ["ot", "about to be done", "daŭrigota"],
  ["uj", "container", "monujo"],
  ["ul", "person", "junulo"],
  ["um", "related to", "kolumo"],
];

const TECHNICAL_PREFIXES: readonly AffixRow[] = [
  ["anti", "against", "antikorpo"],
  ["bio", "life", "biokemio"],
  ["centi", "hundredth", "centimetro"],
  ["deci", "tenth", "decilitro"],
  ["geo", "earth", "geofiziko"],
  ["giga", "billion", "gigabajto"],
  ["hiper", "over", "hiperteksto"],
  ["kilo", "thousand", "kilogramo"],
  ["makro", "large-scale", "makroekonomiko"],
  ["mega", "million", "megabajto"],
  ["meta", "beyond", "metalingvo"],
  ["mikro", "tiny", "mikroondo"],
  ["mili", "thousandth", "milimetro"],
  ["pseŭdo", "false", "pseŭdoscienco"],
  ["tele", "far", "telekomunikado"],
];

const TECHNICAL_SUFFIXES: readonly AffixRow[] = [
  ["iĉ", "male", "katiĉo"],
  ["iv", "able to", "produktiva"],
  ["iz", "apply", "elektrizi"],
  ["oid", "resembling", "elipsoido"],
  ["oz", "full of", "dornoza"],
];

function toAffixes(rows: readonly AffixRow[], kind: AffixKind, isTechnical: boolean): Affix[] {
  return rows.map(([text, meaning, example]) => ({ text, kind, meaning, example, isTechnical }));
}

export const AFFIXES: readonly Affix[] = [
  ...toAffixes(PREFIXES, "prefix", false),
  ...toAffixes(SUFFIXES, "suffix", false),
  ...toAffixes(TECHNICAL_PREFIXES, "prefix", true),
  ...toAffixes(TECHNICAL_SUFFIXES, "suffix", true),
];

const AFFIX_BY_TEXT = new Map(AFFIXES.map((affix) => [affix.text, affix]));

export function findAffix(text: string): Affix | undefined {
  return AFFIX_BY_TEXT.get(text);
}
