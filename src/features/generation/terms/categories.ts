import { once } from 'es-toolkit';

import { getPhraseKey } from '@/features/generation/language/text';
import type { Term, TermKind } from '@/features/generation/terms/term';

/** Things of one kind that notes mention without saying what they are. */
export type Category = { name: string; kind: TermKind; members: string[] };

function defineCategory(name: string, kind: TermKind, members: string): Category {
  return { name, kind, members: members.trim().split(/,\s+/) };
}

// A member is listed with "the" where it needs one. The first category that lists a term wins.
const CATEGORIES = [
  defineCategory('planet', 'name', 'Mercury, Venus, Earth, Mars, Jupiter, Saturn, Uranus, Neptune'),
  defineCategory(
    'celestial body',
    'name',
    'the Sun, the Moon, Pluto, the Milky Way, Titan, Sirius',
  ),
  defineCategory(
    'continent',
    'place',
    'Africa, Antarctica, Asia, Europe, North America, South America',
  ),
  defineCategory('ocean', 'place', 'the Pacific, the Atlantic, the Arctic, the Mediterranean'),
  defineCategory(
    'ocean',
    'place',
    'the Pacific Ocean, the Atlantic Ocean, the Indian Ocean, the Arctic Ocean',
  ),
  defineCategory(
    'river',
    'place',
    `the Nile, the Danube, the Mississippi, the Yangtze, the Ganges, the Rhine, the Thames,
    the Seine, the Volga, the Amazon`,
  ),
  defineCategory(
    'mountain',
    'place',
    'Mount Everest, Mount Kilimanjaro, Mount Fuji, Mont Blanc, Mount Etna',
  ),
  defineCategory('mountain', 'place', 'Everest, Kilimanjaro, Aconcagua, Denali, Ben Nevis, K2'),
  defineCategory(
    'mountain range',
    'place',
    'the Alps, the Andes, the Himalayas, the Rockies, the Urals',
  ),
  defineCategory(
    'lake',
    'place',
    'Lake Baikal, Lake Victoria, Lake Superior, Lake Titicaca, Lake Geneva',
  ),
  defineCategory(
    'writer',
    'person',
    `William Shakespeare, Charles Dickens, Jane Austen, George Orwell, Mark Twain, Leo Tolstoy,
    Mary Shelley, Harper Lee`,
  ),
  defineCategory(
    'painter',
    'person',
    'Leonardo da Vinci, Vincent van Gogh, Pablo Picasso, Claude Monet, Frida Kahlo',
  ),
  defineCategory(
    'scientist',
    'person',
    `Isaac Newton, Albert Einstein, Charles Darwin, Marie Curie, Louis Pasteur, Gregor Mendel,
    Alexander Fleming`,
  ),
  defineCategory('composer', 'person', 'Beethoven, Mozart, Bach, Chopin, Vivaldi, Tchaikovsky'),
  defineCategory(
    'president',
    'person',
    'George Washington, Thomas Jefferson, Abraham Lincoln, Woodrow Wilson, Richard Nixon',
  ),
  defineCategory('astronaut', 'person', 'Neil Armstrong, Yuri Gagarin, John Glenn, Alan Shepard'),
  defineCategory('desert', 'place', 'the Sahara, the Gobi, the Kalahari, the Atacama, the Mojave'),
  defineCategory(
    'country',
    'place',
    `France, Germany, Italy, Spain, Portugal, Greece, Poland, Austria, Belgium, Switzerland,
    Norway, Sweden, Denmark, Finland, Iceland, Ireland, Hungary, Ukraine, Serbia, Russia, Turkey,
    Iran, Iraq, Israel, Saudi Arabia, Pakistan, India, Nepal, China, Japan, South Korea, Vietnam,
    Thailand, Indonesia, Australia, New Zealand, Canada, Mexico, Cuba, Brazil, Argentina, Chile,
    Peru, Colombia, Egypt, Morocco, Nigeria, Ghana, Kenya, Tanzania, Ethiopia, South Africa`,
  ),
  defineCategory(
    'city',
    'place',
    `London, Edinburgh, Dublin, Paris, Berlin, Madrid, Rome, Lisbon, Vienna, Athens, Amsterdam,
    Brussels, Oslo, Stockholm, Warsaw, Moscow, Istanbul, Cairo, Nairobi, New Delhi, Bangkok, Beijing,
    Seoul, Tokyo, Sydney, Canberra, Wellington, Toronto, Ottawa, New York, Boston, Lima, Brasilia,
    Buenos Aires`,
  ),
  defineCategory(
    'state',
    'place',
    `California, Texas, Florida, Virginia, Massachusetts, Pennsylvania, Ohio, Oregon, Kansas,
    Nevada, Alaska, Hawaii, South Carolina`,
  ),
  defineCategory(
    'language',
    'name',
    'English, French, Spanish, Portuguese, German, Italian, Latin, Arabic, Hindi, Mandarin',
  ),
  defineCategory('programming language', 'concept', 'Python, Java, JavaScript, Ruby, Fortran'),
  defineCategory('protocol', 'concept', 'HTTP, FTP, SMTP, DNS, DHCP, SSH, TCP, UDP'),
  defineCategory(
    'computer part',
    'concept',
    'the CPU, the GPU, RAM, ROM, the SSD, the motherboard, the hard drive',
  ),
  defineCategory('symbol', 'name', 'Au, Ag, Fe, Cu, Pb, Na, Hg, Zn'),
  defineCategory('currency', 'concept', 'the euro, the yen, the dollar, the rupee, the peso'),
  defineCategory(
    'gas',
    'concept',
    'oxygen, nitrogen, carbon dioxide, hydrogen, helium, methane, argon, neon, chlorine',
  ),
  defineCategory(
    'element',
    'concept',
    `gold, silver, copper, iron, zinc, aluminium, magnesium, calcium, sodium, potassium, lithium,
    carbon, silicon, phosphorus, iodine, uranium`,
  ),
  defineCategory(
    'substance',
    'concept',
    'water, glucose, starch, cellulose, glycogen, urea, bile, lactic acid, ethanol, salt',
  ),
  defineCategory(
    'protein',
    'concept',
    'haemoglobin, chlorophyll, melanin, keratin, collagen, amylase, pepsin, lipase',
  ),
  defineCategory(
    'hormone',
    'concept',
    'insulin, glucagon, adrenaline, thyroxine, cortisol, testosterone, melatonin',
  ),
  defineCategory(
    'particle',
    'concept',
    'the proton, the neutron, the electron, the photon, the ion, the atom',
  ),
  defineCategory(
    'organ',
    'concept',
    `the brain, the heart, the liver, the stomach, the pancreas, the kidney, the lung, the skin,
    the spleen, the bladder, the gallbladder, the small intestine, the large intestine,
    the diaphragm, the thyroid`,
  ),
  defineCategory(
    'bone',
    'concept',
    'the femur, the tibia, the humerus, the skull, the pelvis, the sternum, the stapes',
  ),
  defineCategory(
    'cell part',
    'concept',
    `the nucleus, the ribosome, the mitochondrion, the chloroplast, the lysosome, the vacuole,
    the cytoplasm, the nucleolus, the cytoskeleton, the cell membrane, the cell wall,
    the Golgi apparatus, the endoplasmic reticulum`,
  ),
  defineCategory('force', 'concept', 'gravity, friction, magnetism, tension, buoyancy'),
  defineCategory(
    'physical quantity',
    'concept',
    `mass, weight, density, pressure, force, momentum, acceleration, velocity, power, voltage,
    current, resistance, frequency, wavelength`,
  ),
  defineCategory(
    'unit',
    'concept',
    'the newton, the joule, the watt, the volt, the ampere, the ohm, the pascal, the hertz',
  ),
  defineCategory(
    'animal',
    'concept',
    `the cheetah, the lion, the elephant, the giraffe, the kangaroo, the ostrich, the penguin,
    the bat, the dolphin, the blue whale, the shark, the octopus, the frog, the spider, the bee`,
  ),
];

// A concept matches in any inflection, but a name only as it is: "rock" is not "the Rockies".
const getCategoriesByKey = once(() => {
  const entries = CATEGORIES.flatMap((category) =>
    category.members.map(
      (member) => [getMemberKey(member.replace(/^the /, ''), category.kind), category] as const,
    ),
  );
  return new Map(entries.reverse());
});

export function findCategory({ text, key }: Pick<Term, 'text' | 'key'>): Category | undefined {
  return getCategoriesByKey().get(getMemberKey(text, 'name')) ?? getCategoriesByKey().get(key);
}

/** Returns the members of the category that lists the term, or that the notes put it in. */
export function listCategoryMembers(term: Term): string[] {
  const isNamedCategory = ({ name, kind }: Category): boolean =>
    name === term.category && kind !== 'concept';
  return (findCategory(term) ?? CATEGORIES.find(isNamedCategory))?.members ?? [];
}

function getMemberKey(text: string, kind: TermKind): string {
  return kind === 'concept' ? getPhraseKey(text) : text.toUpperCase();
}
