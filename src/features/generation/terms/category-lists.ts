import type { TermKind } from '@/features/generation/terms/term';

/** Things of one kind that notes mention without saying what they are. */
export type Category = {
  name: string;
  kind: TermKind;
  members: string[];
  /** The category also holds whatever the lexicon lists as a kind of one of these nouns. */
  hypernyms: string[];
};

// Each entry is "category (hypernyms): members;". A member is listed with "the" where it needs one.
const PLACES = `
  continent: Africa, Antarctica, Asia, Europe, North America, South America;
  ocean: the Pacific, the Atlantic, the Arctic, the Mediterranean;
  ocean (ocean): the Pacific Ocean, the Atlantic Ocean, the Indian Ocean, the Arctic Ocean;
  river (river): the Nile, the Danube, the Mississippi, the Yangtze, the Ganges, the Rhine, the Thames,
    the Seine, the Volga, the Amazon;
  mountain (mountain peak): Mount Everest, Mount Kilimanjaro, Mount Fuji, Mont Blanc, Mount Etna;
  mountain: Everest, Kilimanjaro, Aconcagua, Denali, Ben Nevis, K2;
  mountain range: the Alps, the Andes, the Himalayas, the Rockies, the Urals;
  volcano (volcano): Mount Vesuvius, Krakatoa, Mauna Loa, Mount St. Helens, Cotopaxi;
  island (island): Greenland, Sicily, Borneo, Hokkaido, Crete, Sumatra;
  sea (sea): the North Sea, the Baltic Sea, the Black Sea, the Red Sea, the Caribbean Sea;
  lake (lake): Lake Baikal, Lake Victoria, Lake Superior, Lake Titicaca, Lake Geneva;
  desert (desert): the Sahara, the Gobi, the Kalahari, the Atacama, the Mojave;
  country (country): France, Germany, Italy, Spain, Portugal, Greece, Poland, Austria, Belgium, Switzerland,
    Norway, Sweden, Denmark, Finland, Iceland, Ireland, Hungary, Ukraine, Serbia, Russia, Turkey,
    Iran, Iraq, Israel, Saudi Arabia, Pakistan, India, Nepal, China, Japan, South Korea, Vietnam,
    Thailand, Indonesia, Australia, New Zealand, Canada, Mexico, Cuba, Brazil, Argentina, Chile,
    Peru, Colombia, Egypt, Morocco, Nigeria, Ghana, Kenya, Tanzania, Ethiopia, South Africa;
  city (city, town): London, Edinburgh, Dublin, Paris, Berlin, Madrid, Rome, Lisbon, Vienna, Athens, Amsterdam,
    Brussels, Oslo, Stockholm, Warsaw, Moscow, Istanbul, Cairo, Nairobi, New Delhi, Bangkok,
    Beijing, Seoul, Tokyo, Sydney, Canberra, Wellington, Toronto, Ottawa, New York, Boston, Lima,
    Brasilia, Buenos Aires, Santiago, Quito, Chicago, Osaka, Milan, Munich, Manchester;
  state (state): California, Texas, Florida, Virginia, Massachusetts, Pennsylvania, Ohio, Oregon, Kansas,
    Nevada, Alaska, Hawaii, South Carolina, Queensland, Victoria, Tasmania, New South Wales, Ontario, Quebec, Alberta, Manitoba;
`;

const NAMES = `
  planet: Mercury, Venus, Earth, Mars, Jupiter, Saturn, Uranus, Neptune;
  celestial body: the Sun, the Moon, Pluto, the Milky Way, Titan, Sirius;
  religion: Buddhism, Christianity, Hinduism, Islam, Judaism, Sikhism;
  language (natural language): English, French, Spanish, Portuguese, German, Italian, Latin, Arabic, Hindi, Mandarin;
  symbol: Au, Ag, Fe, Cu, Pb, Na, Hg, Zn;
`;

const PEOPLE = `
  writer (writer): William Shakespeare, Charles Dickens, Jane Austen, George Orwell, Mark Twain,
    Leo Tolstoy, Mary Shelley, Harper Lee;
  painter (painter): Leonardo da Vinci, Vincent van Gogh, Pablo Picasso, Claude Monet, Frida Kahlo;
  inventor (inventor): Thomas Edison, Alexander Graham Bell, James Watt, Nikola Tesla, Johannes Gutenberg;
  psychologist (psychologist): Sigmund Freud, Ivan Pavlov, Jean Piaget, Albert Bandura, Abraham Maslow;
  economist (economist): Adam Smith, Karl Marx, John Maynard Keynes, Milton Friedman, David Ricardo;
  philosopher (philosopher): Plato, Aristotle, Socrates, Descartes, Kant, Confucius;
  explorer (explorer): Christopher Columbus, Ferdinand Magellan, Vasco da Gama, James Cook, Marco Polo;
  god (deity): Zeus, Odin, Osiris, Horus, Apollo, Vishnu;
  scientist (scientist): Isaac Newton, Albert Einstein, Charles Darwin, Marie Curie, Louis Pasteur,
    Gregor Mendel, Alexander Fleming;
  composer (composer): Beethoven, Mozart, Bach, Chopin, Vivaldi, Tchaikovsky;
  president: George Washington, Thomas Jefferson, Abraham Lincoln, Woodrow Wilson, Richard Nixon;
  astronaut: Neil Armstrong, Yuri Gagarin, John Glenn, Alan Shepard;
`;

const CONCEPTS = `
  programming language: Python, Java, JavaScript, Ruby, Fortran;
  protocol: HTTP, FTP, SMTP, DNS, DHCP, SSH, TCP, UDP;
  computer part: the CPU, the GPU, RAM, ROM, the SSD, the motherboard, the hard drive;
  currency (monetary unit): the euro, the yen, the dollar, the rupee, the peso;
  gas (gas): oxygen, nitrogen, carbon dioxide, hydrogen, helium, methane, argon, neon, chlorine;
  element (chemical element): gold, silver, copper, iron, zinc, aluminium, magnesium, calcium, sodium, potassium,
    lithium, carbon, silicon, phosphorus, iodine, uranium;
  acid (acid): hydrochloric acid, sulfuric acid, nitric acid, citric acid, carbonic acid;
  sugar (monosaccharide, disaccharide): sucrose, fructose, lactose, maltose;
  rock (igneous rock, sedimentary rock, metamorphic rock): granite, basalt, limestone, sandstone, marble, slate;
  mineral (mineral): quartz, gypsum, calcite, mica, feldspar;
  substance (carbohydrate, lipid): water, glucose, starch, cellulose, glycogen, urea, bile, lactic acid, ethanol, salt;
  protein (protein): haemoglobin, chlorophyll, melanin, keratin, collagen;
  enzyme (enzyme): amylase, pepsin, lipase, catalase, lactase;
  neurotransmitter (neurotransmitter): dopamine, serotonin, acetylcholine, glutamate;
  hormone (hormone): insulin, glucagon, adrenaline, thyroxine, cortisol, testosterone, melatonin;
  particle: the proton, the neutron, the electron, the photon;
  organ (internal organ, gland): the brain, the heart, the liver, the stomach, the pancreas, the kidney, the lung,
    the skin, the spleen, the bladder, the gallbladder, the small intestine, the large intestine,
    the diaphragm, the thyroid;
  brain region: the cerebellum, the hippocampus, the amygdala, the hypothalamus, the brain stem;
  lobe: the frontal lobe, the parietal lobe, the temporal lobe, the occipital lobe;
  blood vessel: the aorta, the vena cava, the pulmonary vein, the carotid artery;
  plant part: xylem, phloem, cambium, the stoma, the cuticle;
  layer: the troposphere, the stratosphere, the mesosphere, the thermosphere;
  bone (bone): the femur, the tibia, the humerus, the skull, the pelvis, the sternum, the stapes;
  cell part (organelle): the nucleus, the ribosome, the mitochondrion, the chloroplast, the lysosome,
    the vacuole, the cytoplasm, the nucleolus, the cytoskeleton, the cell membrane, the cell wall,
    the Golgi apparatus, the endoplasmic reticulum;
  force: gravity, friction, magnetism, tension, buoyancy;
  physical quantity: mass, weight, density, pressure, force, momentum, acceleration, velocity,
    power, voltage, current, resistance, frequency, wavelength;
  instrument (measuring instrument): a thermometer, a barometer, an ammeter, a hygrometer, a seismograph;
  musical instrument (musical instrument): the violin, the flute, the trumpet, the harp, the cello;
  subject (natural science): physics, chemistry, biology, geology, economics;
  occupation (professional, scientist, writer): a lawyer, a doctor, a teacher, an architect, an engineer, a banker;
  animal group: a mammal, a reptile, an amphibian, an insect, a crustacean, a mollusc, a marsupial;
  diet: a carnivore, a herbivore, an omnivore, a decomposer;
  breed (dog): the greyhound, the poodle, the beagle, the bulldog, the dalmatian;
  unit (unit of measurement): the newton, the joule, the watt, the volt, the ampere, the ohm, the pascal, hertz;
  animal (mammal, bird, reptile, fish): the cheetah, the lion, the elephant, the giraffe, the kangaroo, the ostrich,
    the penguin, the bat, the dolphin, the blue whale, the shark, the octopus, the frog,
    the spider, the bee;
`;

const ENTRY = /(\w[\w ]*)(?: \((.+)\))?: ([^;]+);/g;

export const CATEGORIES = [
  ...parseCategories(PLACES, 'place'),
  ...parseCategories(NAMES, 'name'),
  ...parseCategories(PEOPLE, 'person'),
  ...parseCategories(CONCEPTS, 'concept'),
];

export function parseCategories(entries: string, kind: TermKind): Category[] {
  return [...entries.matchAll(ENTRY)].map(([, name = '', hypernyms, members = '']) => ({
    name,
    kind,
    members: members.split(/,\s+/),
    hypernyms: hypernyms?.split(', ') ?? [],
  }));
}
