export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Tells whether `wordSet` holds `word` or its singular. */
export function hasSingularIn(wordSet: ReadonlySet<string>, word: string): boolean {
  return wordSet.has(word) || wordSet.has(word.replace(/ies$/, 'y').replace(/(?<=ss)es$|s$/, ''));
}

export const ARTICLES = createWordSet('a an the');

export const COPULAS = createWordSet('is are was were');

export const FINITE_AUXILIARIES = createWordSet(`
  is are was were has have had do does did can cannot could may might must shall should will would
  isn't aren't wasn't weren't don't doesn't didn't can't won't
`);

export const RELATIVE_WORDS = createWordSet('that which who whom whose where when whereby');

export const FUNCTION_WORDS = createWordSet(`
  a about across after all along also an and any are around as at be because been before being beneath
  between both but by called can could did do does during each for from had has have he her his how
  if in into is it its known may more most must no not of on one onto or other our over own per she
  should so some such than that the their them then there these they this those through throughout
  to under until up upon us very via was we were what when where whether which while who whose why
  will with within would you your
`);

export const DISCOURSE_MARKERS = `above all, after all, also, and, as a consequence, as a result,
  as its name implies, as its name suggests, as mentioned, as such, as the name implies,
  as the name suggests, at the same time, but, by comparison, by contrast, first, for this reason,
  fourth, further, furthermore, hence, however, in addition, in all, in comparison, in conclusion,
  in contrast, in effect, in essence, in fact, in general, in other words, in particular,
  in practice, in reality, in response, in short, in summary, in total, in turn, indeed, likewise,
  meanwhile, moreover, nevertheless, next, nonetheless, of course, on the other hand, overall,
  put simply, second, simply put, so, therefore, third, thus, well`.split(/,\s+/);

export const NUMBER_WORDS = `zero one two three four five six seven eight nine ten eleven twelve
  thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty`.split(/\s+/);

export const ORDINALS = createWordSet('final first last next other second third');

export const MONTHS = createWordSet(`
  january february march april may june july august september october november december jan feb mar
  apr jun jul aug sep sept oct nov dec
`);

/** Verbs that the tagger often reads as nouns or adjectives: "the heart pumps blood". */
export const AMBIGUOUS_VERBS = createWordSet(`
  access account act affect aid aim alert anchor attack balance ban bear beat bend benefit bind block
  boil bond boost border bounce break breed bridge build burn cache capture carry cast catch cause
  change charge check circle clean clear close clot code combine compress conduct consist construct
  contract control convert cool copy count cover cross cushion cut damage date deal decay decrease
  delay deposit design diffuse digest direct display divide drain draw drive drop empty end equal
  erupt exchange exit export face fall feed fight fill filter fire fit fix flag float flow fly focus
  fold force form format forward freeze fuel function fund fuse gain graze group guarantee guard
  guide handle hatch heat help hold host house hunt import increase index influence issue join judge
  kill lack land last launch lay lead lie lift limit line link list live load lock look lower make
  manufacture map mark match mean measure melt merge mix model monitor move need occur offer open
  orbit order output pack package pair pass pay peak place plan play point power print process
  produce project pull pump push raise range rank reach read record refer reflect release remain
  repair repeat report request rest result return reverse rise route rule run sample save scan seal
  search secrete sense separate serve set shape share shield shift show signal sink sit slide slow
  sort span speed spin split spread stand start state stop store stretch study style supply support
  surround switch take target test track trade transfer transport trap travel treat trigger turn
  update use veto vote warm wash weigh work wrap yield
`);

export const IRREGULAR_PLURALS = createWordSet(`
  algae alveoli atria bacteria bronchi cattle children cilia criteria feet flagella fungi
  ganglia geese men mice mitochondria nuclei people phenomena stimuli stomata teeth villi women
`);

export const INVARIANT_PLURALS = createWordSet(
  'aircraft data deer fish media police salmon sheep species',
);

export const SINGULARS_ENDING_IN_S = createWordSet(`
  atlas bias canvas chaos cosmos diabetes gas herpes lens mars measles news pancreas
  rabies series species
`);

/** Verbs that open an exercise or an aim, not a fact. */
export const INSTRUCTION_VERBS = createWordSet(`
  assume calculate choose compare consider define describe discuss explain give identify imagine let
  notice observe provide see suppose think try understand
`);

/** Pronouns, prepositions and irregular forms, which the lexicon does not list. */
export const UNLISTED_COMMON_WORDS = createWordSet(`
  against although among amongst another anybody anyone anything became began beside brought cannot
  caught children chosen everybody everyone everything fought herself himself itself myself nobody
  oneself others ourselves shall since somebody someone something sought taken taught themselves
  toward towards unless versus whenever whereas whereby wherein wherever whether whilst whom without
  women yourself
`);
