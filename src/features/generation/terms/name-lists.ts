import { createWordSet } from '@/features/generation/language/word-lists';

export const PERSONAL_TITLES = createWordSet(`
  archduke captain chancellor dr. emperor empress kaiser king lady lord minister mr. mrs. pope
  president prince princess professor queen saint senator sir tsar
`);

const FEMALE_FIRST_NAMES = createWordSet(`
  ada agatha alice amelia ann anna anne barbara catherine charlotte diana eleanor elizabeth emily
  emma harriet helen jane joan katherine laura lucy margaret maria marie mary maya rachel rosa
  rosalind sarah sophie susan
`);
const MALE_FIRST_NAMES = createWordSet(`
  abraham adam adolf alan albert alexander alfred andrew anthony antoine arthur barack ben benito
  benjamin bill bob brian carl charles chris christopher claude daniel david dmitri donald douglas
  dwight edgar edmund edward edwin elvis emile eric erik ernest ferdinand fidel francis frank
  franklin franz frederick friedrich galileo genghis george gerald gregor guido gustav hans harold
  harry henri henry herbert herman hugh isaac ivan jack jacob jacques james jean jeff jim joe johann
  johannes john jonathan jose joseph juan julius karl kenneth larry leo leon leonardo lewis louis
  ludwig lyndon mahatma mao marco mark martin matthew max maximilien michael mikhail muhammad
  napoleon neil nelson neville nicholas nick nicolaus niels nikita nikola oliver oscar otto pablo
  patrick paul peter philip pierre ralph richard robert roger ronald sam samuel sigmund simon
  stephen steve theodore thomas tim tom tony victor vincent vladimir walter wilhelm william winston
  wolfgang woodrow yuri
`);
const MALE_TITLES = createWordSet('emperor king lord mr. pope prince sir tsar');
const FEMALE_TITLES = createWordSet('empress lady mrs. princess queen');

export const FIRST_NAMES = new Set([...FEMALE_FIRST_NAMES, ...MALE_FIRST_NAMES]);

export function isFemaleName(name: string): boolean {
  const [firstWord = ''] = name.toLowerCase().split(' ', 1);
  return FEMALE_FIRST_NAMES.has(firstWord) || FEMALE_TITLES.has(firstWord);
}

export function isMaleName(name: string): boolean {
  const [firstWord = ''] = name.toLowerCase().split(' ', 1);
  return MALE_FIRST_NAMES.has(firstWord) || MALE_TITLES.has(firstWord);
}

const TITLE_MODIFIERS = createWordSet('crown first foreign prime vice');

/** True for the lowercase words of "Captain Cook" and "Vice President Adams". */
export function opensWithTitle(words: readonly string[]): boolean {
  const [title = '', name] = TITLE_MODIFIERS.has(words[0] ?? '') ? words.slice(1) : words;
  return PERSONAL_TITLES.has(title) && name !== undefined;
}

export const WELL_KNOWN_SURNAMES = createWordSet(`
  archimedes aristotle augustus bach beethoven bismarck bohr caesar churchill cleopatra columbus
  constantine copernicus curie darwin dickens edison einstein fleming freud galileo gandhi gorbachev
  hadrian hannibal hitler homer jefferson kennedy kepler keynes lenin lincoln mandela marx mendel
  mendeleev michelangelo mozart mussolini napoleon nero orwell pasteur pavlov piaget picasso plato
  pythagoras robespierre roosevelt rutherford shakespeare skinner socrates stalin trotsky truman
`);

/** Things that only a person does. */
export const PERSONAL_VERBS = createWordSet(`
  abdicated argued argues believed believes coined concluded died drafted hypothesised hypothesized married posited
  proposed reigned resigned said sculpted studied taught theorised theorized
`);

/** Verbs that credit one person with a work, and what they make that person. */
export const OCCUPATIONS_BY_VERB = new Map(
  Object.entries({
    composed: 'composer',
    discovered: 'scientist',
    invented: 'inventor',
    painted: 'painter',
    written: 'writer',
    wrote: 'writer',
  }),
);

const PERSON_NOUNS = createWordSet(`
  artist astronaut astronomer author biologist brother chancellor chemist composer cousin daughter dictator economist
  emperor explorer father founder god goddess husband inventor king lawyer leader man mathematician minister
  monarch mother painter person pharaoh philosopher physicist playwright poet premier president
  psychologist queen ruler scientist senator sister son uncle wife woman writer
`);
const OCCUPATION_ENDING = /...(?:[cglmnrtv]ist|ician)$/;

export function isPersonNoun(noun: string): boolean {
  return PERSON_NOUNS.has(noun) || OCCUPATION_ENDING.test(noun);
}

const NUMBERED_SERIES =
  /^(?:Act|Article|Class|Complex|Factor|Generation|Grade|Group|Level|Model|Part|Stage|Theory|Title|Type) |(?:ase|sis|stem|sin) /;

/** True for "Rameses II", but not for "Stage II" or "Meiosis II". */
export function isRegnalName(text: string): boolean {
  return /^[A-Z][a-z]+ [IVX]{1,5}$/.test(text) && !NUMBERED_SERIES.test(text);
}

/** "Ellen MacArthur" gives "MacArthur". "Rameses II" and "Erik the Red" have none. */
export function findSurname(name: string): string | undefined {
  return /(?<= )(?![IVX]+$)[^\s\d]{3,}$/i.exec(name.replace(/ (?:the|of|and) .*/, ''))?.[0];
}

export const PLACE_NOUNS = createWordSet(`
  bay canal canyon capital city coast continent country desert falls gulf harbor harbour island
  islands lake mount mountain mountains ocean peninsula province rainforest reef river sea strait
  town trench valley volcano
`);

/** Countries that go by several names. None is offered as a supplementary distractor. */
export const COUNTRY_NAME_GROUPS = [
  ['america', 'united states', 'us', 'usa'],
  [
    'britain',
    'england',
    'great britain',
    'northern ireland',
    'scotland',
    'uk',
    'united kingdom',
    'wales',
  ],
  ['holland', 'netherlands'],
  ['russia', 'soviet union', 'ussr'],
  ['vatican', 'vatican city'],
];

export const COUNTRY_NAMES = new Set(COUNTRY_NAME_GROUPS.flat());

/** Names for one thing, or for a whole and its part, so that either could be the answer. */
export const OVERLAPPING_NAME_GROUPS = [
  ...COUNTRY_NAME_GROUPS,
  ['congress', 'house of representatives', 'senate'],
  ['house of commons', 'house of lords', 'parliament'],
  ['bill of rights', 'constitution'],
];

const NAME_CATEGORIES = {
  event:
    'battle coup crusade d-day massacre putsch rebellion renaissance revolt revolution siege uprising war',
  crisis: 'crash crisis depression panic',
  document:
    'accord act acts agreement amendment articles bill carta charter code compromise constitution declaration decree doctrine edict ordinance pact plan proclamation treaty',
  meeting: 'conference convention summit',
  army: 'army navy',
  nation: 'empire republic',
  organization:
    'agency alliance assembly association bank board bureau commission committee company congress corporation council court department league nations parliament party senate union',
};

export const NAME_CATEGORY_NAMES = Object.keys(NAME_CATEGORIES);

/** What is remembered with its year. */
export const DATED_CATEGORIES = createWordSet('case crisis document event meeting');

/** Maps a word of a name to what the name denotes: "Treaty" to "document". */
export const CATEGORIES_BY_NAME_WORD = new Map(
  Object.entries(NAME_CATEGORIES).flatMap(([category, words]) =>
    [...createWordSet(words)].map((word) => [word, category] as const),
  ),
);
