import { subjectColors } from '@/theme/tokens';

export const SAMPLE_SUBJECTS = [
  {
    name: 'Cell Biology',
    color: subjectColors.Green,
    accuracy: 0.5,
    notes: [
      `# Lecture 4: Organelles

Ribosomes assemble proteins from amino acids. The Golgi apparatus sorts, tags and packages proteins before they leave the cell. Lysosomes digest worn-out organelles. Peroxisomes break down fatty acids.

Mitochondria make most of the cell's ATP. Chloroplasts capture light energy in plant cells. The nucleus stores the genetic instructions of the cell. The cytoskeleton gives an animal cell its shape. The vacuole holds water in a plant cell. The nucleolus builds the subunits of ribosomes.`,
      `# Mitosis summary

- Interphase: the stage in which the cell grows and copies its DNA
- Prophase: the stage in which chromosomes condense and become visible
- Metaphase: the stage in which chromosomes line up at the centre of the cell
- Anaphase: the stage in which sister chromatids are pulled apart
- Telophase: the stage in which two new nuclei form
- Cytokinesis: the division of the cytoplasm into two cells
- Centromere: the region that holds two sister chromatids together`,
    ],
  },
  {
    name: 'Networking',
    color: subjectColors.Blue,
    accuracy: 0.35,
    notes: [
      `# Network devices

Router: forwards packets between different networks
Switch: forwards frames inside one local network by hardware address
Firewall: blocks or allows traffic according to a set of rules
Modem: converts digital data into signals for a telephone or cable line
Repeater: regenerates a weak signal so that it travels further
Load balancer: spreads incoming requests across several servers
Proxy: makes requests on behalf of its clients
Access point: connects wireless devices to a wired network`,
    ],
  },
  {
    name: 'Modern History',
    color: subjectColors.Purple,
    accuracy: 0.2,
    notes: [
      `# The space race

- 1957: The Soviet Union launches Sputnik, the first artificial satellite
- 1958: The United States founds NASA
- 1961: Yuri Gagarin becomes the first person in orbit
- 1963: Valentina Tereshkova becomes the first woman in space
- 1965: Alexei Leonov makes the first spacewalk
- 1969: Neil Armstrong walks on the Moon
- 1971: Salyut becomes the first space station`,
    ],
  },
];
