/** A pattern names its stems where a general rule would also change "four", "acre" or "rise". */
const SPELLING_RULES: readonly [british: RegExp, american: string][] = [
  [/(arb|ard|arm|behavi|cand|clam|col|endeav|fav|ferv|flav|harb|hon|hum|lab)our/, "$1or"],
  [/(neighb|od|parl|ranc|rig|rum|savi?|splend|tum|val|vap|vig)our/, "$1or"],
  [/(calib|cent|fib|lit|lust|meag|met|sab|scept|somb|spect|theat)re(s?)\b/, "$1er$2"],
  [/(\w{3})is(e[drs]?|ing|ations?)\b/, "$1iz$2"],
  [/lys(e[ds]?|ing)\b/, "lyz$1"],
  [/(anal|catal|dial)ogue/, "$1og"],
  [/(def|lic|off|pret)ence/, "$1ense"],
  [/(cancel|counsel|fuel|jewel|label|level|marvel|model|signal|travel|wool)l(?=[eio])/, "$1"],
  [/\b(an|arch|encyclop|gyn|h|leuk|medi|orthop|p)ae/, "$1e"],
  [/\b(diarrh|f|)oe(?=a\b|tus|s[ot])/, "$1e"],
  [/\b(enro|fulfi|insta|ski|wi)l(?=ful|ment|s?\b)/, "$1ll"],
  [/\baeroplane/, "airplane"],
  [/\baluminium/, "aluminum"],
  [/\bcheque/, "check"],
  [/\bcosy/, "cozy"],
  [/\bdraught/, "draft"],
  [/\bgaol/, "jail"],
  [/\bgrey\b/, "gray"],
  [/\bjewelery/, "jewelry"],
  [/\bkerb/, "curb"],
  [/\bmanoeuvre/, "maneuver"],
  [/\bmould/, "mold"],
  [/\bmoustache/, "mustache"],
  [/\bmum\b/, "mom"],
  [/\bplough/, "plow"],
  [/\bpractiz/, "practic"],
  [/\bprogramme(s?)\b/, "program$1"],
  [/\bpyjama/, "pajama"],
  [/\bsceptic/, "skeptic"],
  [/\bsulphur/, "sulfur"],
  [/\btyre/, "tire"],
];

/** The rules apply in order, so "jewellery" and "practise" each pass through two. */
export function toAmericanSpelling(lowercaseText: string): string {
  return SPELLING_RULES.reduce(
    (text, [british, american]) => text.replace(british, american),
    lowercaseText,
  );
}
