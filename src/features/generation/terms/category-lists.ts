import type { TermKind } from '@/features/generation/terms/term';

/** Things of one kind that notes mention without saying what they are. */
export type Category = { name: string; kind: TermKind; members: string[] };

// Each entry is "category: members;". A member is listed with "the" where it needs one.
const PLACES = `
  continent: Africa, Antarctica, Asia, Europe, North America, South America;
  ocean: the Pacific, the Atlantic, the Arctic, the Mediterranean;
  ocean: the Pacific Ocean, the Atlantic Ocean, the Indian Ocean, the Arctic Ocean;
  river: the Nile, the Danube, the Mississippi, the Yangtze, the Ganges, the Rhine, the Thames,
    the Seine, the Volga, the Amazon;
  mountain: Mount Everest, Mount Kilimanjaro, Mount Fuji, Mont Blanc, Mount Etna;
  mountain: Everest, Kilimanjaro, Aconcagua, Denali, Ben Nevis, K2;
  mountain range: the Alps, the Andes, the Himalayas, the Rockies, the Urals;
  lake: Lake Baikal, Lake Victoria, Lake Superior, Lake Titicaca, Lake Geneva;
  desert: the Sahara, the Gobi, the Kalahari, the Atacama, the Mojave;
  country: France, Germany, Italy, Spain, Portugal, Greece, Poland, Austria, Belgium, Switzerland,
    Norway, Sweden, Denmark, Finland, Iceland, Ireland, Hungary, Ukraine, Serbia, Russia, Turkey,
    Iran, Iraq, Israel, Saudi Arabia, Pakistan, India, Nepal, China, Japan, South Korea, Vietnam,
    Thailand, Indonesia, Australia, New Zealand, Canada, Mexico, Cuba, Brazil, Argentina, Chile,
    Peru, Colombia, Egypt, Morocco, Nigeria, Ghana, Kenya, Tanzania, Ethiopia, South Africa;
  city: London, Edinburgh, Dublin, Paris, Berlin, Madrid, Rome, Lisbon, Vienna, Athens, Amsterdam,
    Brussels, Oslo, Stockholm, Warsaw, Moscow, Istanbul, Cairo, Nairobi, New Delhi, Bangkok,
    Beijing, Seoul, Tokyo, Sydney, Canberra, Wellington, Toronto, Ottawa, New York, Boston, Lima,
    Brasilia, Buenos Aires;
  state: California, Texas, Florida, Virginia, Massachusetts, Pennsylvania, Ohio, Oregon, Kansas,
    Nevada, Alaska, Hawaii, South Carolina;
`;

const NAMES = `
  planet: Mercury, Venus, Earth, Mars, Jupiter, Saturn, Uranus, Neptune;
  celestial body: the Sun, the Moon, Pluto, the Milky Way, Titan, Sirius;
  language: English, French, Spanish, Portuguese, German, Italian, Latin, Arabic, Hindi, Mandarin;
  symbol: Au, Ag, Fe, Cu, Pb, Na, Hg, Zn;
`;

const PEOPLE = `
  writer: William Shakespeare, Charles Dickens, Jane Austen, George Orwell, Mark Twain,
    Leo Tolstoy, Mary Shelley, Harper Lee;
  painter: Leonardo da Vinci, Vincent van Gogh, Pablo Picasso, Claude Monet, Frida Kahlo;
  scientist: Isaac Newton, Albert Einstein, Charles Darwin, Marie Curie, Louis Pasteur,
    Gregor Mendel, Alexander Fleming;
  composer: Beethoven, Mozart, Bach, Chopin, Vivaldi, Tchaikovsky;
  president: George Washington, Thomas Jefferson, Abraham Lincoln, Woodrow Wilson, Richard Nixon;
  astronaut: Neil Armstrong, Yuri Gagarin, John Glenn, Alan Shepard;
`;

const CONCEPTS = `
  programming language: Python, Java, JavaScript, Ruby, Fortran;
  protocol: HTTP, FTP, SMTP, DNS, DHCP, SSH, TCP, UDP;
  computer part: the CPU, the GPU, RAM, ROM, the SSD, the motherboard, the hard drive;
  currency: the euro, the yen, the dollar, the rupee, the peso;
  gas: oxygen, nitrogen, carbon dioxide, hydrogen, helium, methane, argon, neon, chlorine;
  element: gold, silver, copper, iron, zinc, aluminium, magnesium, calcium, sodium, potassium,
    lithium, carbon, silicon, phosphorus, iodine, uranium;
  substance: water, glucose, starch, cellulose, glycogen, urea, bile, lactic acid, ethanol, salt;
  protein: haemoglobin, chlorophyll, melanin, keratin, collagen, amylase, pepsin, lipase;
  hormone: insulin, glucagon, adrenaline, thyroxine, cortisol, testosterone, melatonin;
  particle: the proton, the neutron, the electron, the photon, the ion, the atom;
  organ: the brain, the heart, the liver, the stomach, the pancreas, the kidney, the lung,
    the skin, the spleen, the bladder, the gallbladder, the small intestine, the large intestine,
    the diaphragm, the thyroid;
  bone: the femur, the tibia, the humerus, the skull, the pelvis, the sternum, the stapes;
  cell part: the nucleus, the ribosome, the mitochondrion, the chloroplast, the lysosome,
    the vacuole, the cytoplasm, the nucleolus, the cytoskeleton, the cell membrane, the cell wall,
    the Golgi apparatus, the endoplasmic reticulum;
  force: gravity, friction, magnetism, tension, buoyancy;
  physical quantity: mass, weight, density, pressure, force, momentum, acceleration, velocity,
    power, voltage, current, resistance, frequency, wavelength;
  unit: the newton, the joule, the watt, the volt, the ampere, the ohm, the pascal, the hertz;
  animal: the cheetah, the lion, the elephant, the giraffe, the kangaroo, the ostrich,
    the penguin, the bat, the dolphin, the blue whale, the shark, the octopus, the frog,
    the spider, the bee;
`;

export const CATEGORIES = [
  ...parseCategories(PLACES, 'place'),
  ...parseCategories(NAMES, 'name'),
  ...parseCategories(PEOPLE, 'person'),
  ...parseCategories(CONCEPTS, 'concept'),
];

function parseCategories(entries: string, kind: TermKind): Category[] {
  return [...entries.matchAll(/(\w[\w ]*): ([^;]+);/g)].map(([, name = '', members = '']) => ({
    name,
    kind,
    members: members.split(/,\s+/),
  }));
}
