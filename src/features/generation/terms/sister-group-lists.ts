import { CATEGORIES, parseCategories } from '@/features/generation/terms/category-lists';

// Each entry is "context words: members;". The context words show that notes use a member in the
// group's sense. No member may be a synonym, a kind or a part of another member of its group.
const LIFE_SCIENCES = `
  cell membrane concentration: osmosis, active transport, endocytosis, exocytosis;
  particle molecule concentration: diffusion, active transport, filtration, endocytosis;
  cell chromosome division: mitosis, meiosis, fertilisation, apoptosis, differentiation;
  cell chromosome mitosis: interphase, prophase, metaphase, anaphase, telophase, cytokinesis;
  DNA mRNA gene protein: transcription, translation, replication, mutation, splicing;
  DNA RNA base: adenine, guanine, cytosine, thymine, uracil;
  DNA mRNA gene: a codon, an anticodon, an intron, a promoter, a telomere, a centromere;
  gene chromosome trait: an allele, a genotype, a phenotype, a gamete, a zygote;
  gene allele: homozygous, heterozygous, dominant, recessive, haploid;
  plant leaf seed: photosynthesis, respiration, transpiration, germination, pollination, translocation;
  glucose ATP: glycolysis, gluconeogenesis, oxidative phosphorylation, the Krebs cycle, the Calvin cycle;
  plant growth: phototropism, gravitropism, hydrotropism, thigmotropism;
  flower pollen: the anther, the stigma, the sepal, the petal, the ovule;
  food stomach intestine: peristalsis, ingestion, absorption, egestion, emulsification;
  food stomach body: digestion, excretion, circulation, respiration, reproduction;
  body organism: homeostasis, metabolism, heredity, metamorphosis;
  protein molecule: an amino acid, a nucleotide, a fatty acid, a monosaccharide;
  food nutrient diet: carbohydrates, proteins, lipids, vitamins, nucleic acids;
  protein blood gland: an enzyme, a hormone, an antibody, a pigment;
  immune pathogen infection: an antigen, an antibody, an antibiotic, a phagocyte;
  immune disease infection: a vaccine, an antibiotic, an antiseptic, an anaesthetic;
  blood heart: an artery, a vein, a capillary, a lymph vessel;
  blood heart: the atrium, the ventricle, the septum, the pericardium;
  blood clot: red blood cells, white blood cells, platelets, nerve cells;
  lung air: the trachea, the bronchus, the bronchiole, the alveolus, the larynx, the pleura, the epiglottis;
  food stomach: the oesophagus, the duodenum, the ileum, the colon, the rectum;
  kidney urine: the nephron, the ureter, the urethra, the renal artery;
  neuron nerve: the axon, the dendrite, the synapse, the cell body, the myelin sheath;
  brain: the thalamus, the cerebellum, the medulla, the corpus callosum, the pons;
  eye light: the cornea, the retina, the iris, the lens, the sclera, the optic nerve;
  ear sound: the cochlea, the eardrum, the pinna, the auditory nerve;
  bone muscle joint: a tendon, a ligament, a bursa, a nerve;
  bone cell: an osteoblast, an osteoclast, an osteocyte, a chondrocyte;
  joint limb movement: flexion, extension, abduction, adduction, pronation, supination;
  tissue: epithelial tissue, connective tissue, muscle tissue, nervous tissue;
  body organ: the nervous system, the endocrine system, the digestive system, the respiratory system,
    the circulatory system, the skeletal system, the immune system;
  pulse heart blood: tachycardia, bradycardia, hypertension, hypotension, tachypnoea, hypoxia, hypothermia;
  serum blood: hypernatraemia, hyponatraemia, hyperkalaemia, hypokalaemia, hyperglycaemia, hypoglycaemia;
  tissue cell: atrophy, hypertrophy, hyperplasia, metaplasia, necrosis;
  species organism: mutualism, commensalism, parasitism, predation, competition;
  species organism: a habitat, a niche, a population, a community, a food chain;
  species organism: an ecosystem, a population, a niche, a trophic level;
  organism ecosystem: a producer, a herbivore, a carnivore, a decomposer;
  evolution species allele: natural selection, genetic drift, gene flow, selective breeding, speciation;
  animal winter: hibernation, migration, metamorphosis, camouflage, echolocation, moulting;
  study science: ecology, genetics, anatomy, physiology, taxonomy, mycology, epidemiology, palaeontology;
`;

const PHYSICAL_SCIENCES = `
  liquid gas solid: melting, freezing, evaporation, condensation, sublimation;
  water cloud rain: evaporation, condensation, precipitation, infiltration, runoff;
  mixture separate: filtration, distillation, chromatography, crystallisation, centrifugation;
  electron oxygen reaction: oxidation, reduction, neutralisation, hydrolysis, polymerisation;
  reaction fuel: combustion, electrolysis, neutralisation, polymerisation, fermentation, cracking;
  atom substance chemical: an element, a compound, a mixture, an ion;
  atom electron: an isotope, a cation, an anion, an isomer, an allotrope;
  dissolve solution reaction: a solute, a solvent, a precipitate, a catalyst, an indicator;
  atom electron: an ionic bond, a covalent bond, a metallic bond, a hydrogen bond;
  atom proton: the atomic number, the mass number, the oxidation number, the group number;
  atom electron: electronegativity, ionisation energy, electron affinity, atomic radius;
  carbon hydrocarbon: an alkane, an alkene, an alcohol, an ester, a ketone, an aldehyde;
  heat transfer: conduction, convection, radiation, insulation;
  wave light: reflection, refraction, diffraction, polarisation, interference;
  wave: amplitude, frequency, wavelength, wave speed;
  energy: kinetic energy, gravitational potential energy, elastic potential energy, chemical energy;
  force motion object: inertia, velocity, acceleration, displacement, torque, impulse;
  circuit current: a resistor, a capacitor, a diode, a fuse, a transformer, a voltmeter;
  nucleus atom: fission, fusion, ionisation, beta decay;
  orbit star sun: a comet, an asteroid, a nebula, a galaxy, a supernova, a black hole, a white dwarf;
  rock sediment plate: erosion, deposition, subduction, compaction;
  river erosion coast: abrasion, hydraulic action, saltation, traction, longshore drift;
  river: a tributary, a meander, a delta, a confluence, a floodplain, an oxbow lake, a watershed;
  glacier ice: a moraine, a crevasse, a drumlin, a cirque, a fjord;
  volcano rock: magma, lava, ash, sediment;
  earth plate: the crust, the mantle, the outer core, the inner core;
  earth: the lithosphere, the hydrosphere, the atmosphere, the biosphere;
  earthquake: the epicentre, the focus, the fault, the aftershock;
  cloud: cirrus, cumulus, stratus, cumulonimbus;
  storm weather wind: a hurricane, a blizzard, a drought, a tsunami;
  biome climate: tundra, taiga, savanna, rainforest;
  equator map: latitude, longitude, altitude, bearing;
`;

const MATHEMATICS_AND_COMPUTING = `
  average data value: the mean, the median, the mode, the range, the standard deviation;
  experiment: the independent variable, the dependent variable, the control variable, the confounding variable;
  circle: the radius, the diameter, the circumference, the tangent, the sector;
  angle degree: an acute angle, an obtuse angle, a right angle, a reflex angle;
  polygon side: a triangle, a quadrilateral, a pentagon, a hexagon, an octagon;
  shape rectangle: the perimeter, the area, the volume, the diagonal;
  fraction number: the numerator, the denominator, the reciprocal, the remainder, the exponent, the coefficient;
  data structure: a stack, a queue, an array, a linked list, a hash table, a binary tree;
  class object: inheritance, encapsulation, polymorphism, instantiation, recursion;
  code program: a compiler, a debugger, a linker, a text editor;
  code program: a variable, a loop, a function, a comment, an operator;
  data type: an integer, a string, a boolean, a pointer;
    network packet: a router, a switch, a firewall, a modem, a repeater;
  network data: bandwidth, latency, jitter, packet loss;
  security attack: phishing, ransomware, brute force, denial of service;
  security data user: authentication, authorisation, auditing, encoding;
  data key: encryption, decryption, compression, compilation;
  security data: confidentiality, integrity, availability, non-repudiation;
  model training data: classification, regression, clustering, dimensionality reduction;
  model training: overfitting, underfitting, regularisation, cross-validation;
`;

const HUMANITIES = `
  price economy: inflation, deflation, unemployment, recession, devaluation;
  market firm: a monopoly, an oligopoly, a monopsony, perfect competition;
  import trade: a tariff, a quota, a subsidy, an embargo;
  cost: opportunity cost, fixed cost, marginal cost, average cost;
  government economy: fiscal policy, monetary policy, trade policy, competition policy;
  goods economics: scarcity, utility, elasticity, liquidity, productivity, specialisation, barter;
  business accounting company: assets, liabilities, expenses, revenues, dividends;
  government power: a democracy, a monarchy, an oligarchy, a theocracy;
  political government ideology: capitalism, socialism, fascism, anarchism, feudalism;
  war nation country: nationalism, imperialism, militarism, isolationism, appeasement, containment;
  government law: the legislative branch, the executive branch, the judicial branch, the electorate;
  court trial: the plaintiff, the defendant, the jury, the witness, the bailiff;
  tort law: negligence, defamation, trespass, nuisance, false imprisonment;
  crime law: burglary, arson, perjury, bribery, embezzlement, forgery;
  god religion: monotheism, polytheism, atheism, agnosticism, animism;
  philosophy: epistemology, metaphysics, ethics, aesthetics, logic;
  philosophy knowledge moral: empiricism, rationalism, utilitarianism, existentialism, determinism, dualism;
  memory: encoding, storage, retrieval, chunking, interference;
  memory: episodic memory, semantic memory, procedural memory, sensory memory;
  stimulus learning: classical conditioning, operant conditioning, observational learning, habituation;
  Freud unconscious ego: repression, projection, regression, displacement, sublimation, rationalisation;
  poem literary language comparison: a simile, a metaphor, an oxymoron, a pun, a euphemism, an allusion;
  poem literary word: alliteration, onomatopoeia, personification, hyperbole, irony, foreshadowing, enjambment;
  poem line: a sonnet, a haiku, a limerick, a ballad, an elegy;
  play stage character: a soliloquy, a prologue, an epilogue, a dialogue;
  story plot: the exposition, the climax, the resolution, the rising action;
  word sentence grammar: a noun, a verb, an adjective, an adverb, a pronoun, a preposition, a conjunction;
  language linguistics: phonology, morphology, syntax, semantics, pragmatics;
  music note beat: tempo, pitch, timbre, dynamics, harmony, rhythm;
  music loud tempo: allegro, adagio, forte, crescendo, diminuendo, staccato, legato;
  voice singer: soprano, alto, tenor, baritone;
  art painting: impressionism, cubism, surrealism, romanticism, minimalism;
`;

/** Each member of these has a role of its own, whereas two animals or metals have much in common. */
const CONTRASTING_CATEGORY_NAMES = [
  'blood vessel',
  'brain region',
  'cell part',
  'enzyme',
  'force',
  'hormone',
  'instrument',
  'layer',
  'lobe',
  'organ',
  'particle',
  'plant part',
  'subject',
];

export type SisterGroup = { contextWords: string; members: string[] };

export const SISTER_GROUPS: SisterGroup[] = [
  ...parseCategories(
    LIFE_SCIENCES + PHYSICAL_SCIENCES + MATHEMATICS_AND_COMPUTING + HUMANITIES,
    'concept',
  ),
  ...CATEGORIES.filter(({ name }) => CONTRASTING_CATEGORY_NAMES.includes(name)),
].map(({ name, members }) => ({ contextWords: name, members }));
