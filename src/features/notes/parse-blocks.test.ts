import { parseBlocks } from '@/features/notes/parse-blocks';

function listSentences(text: string) {
  return parseBlocks(text).flatMap((block) => block.sentences.map((sentence) => sentence.text));
}

describe('parseBlocks', () => {
  it('tells the kinds of block apart', () => {
    const blocks = parseBlocks(
      '## Tides\r\nThey turn.\r\n\r\n  • Neap\r\n\r\n| a | b |\r\n|---|---|\r\n| c | d |',
    );

    expect(blocks.map(({ kind, level }) => `${kind} ${level}`)).toEqual([
      'heading 2',
      'paragraph 0',
      'listItem 2',
      'tableHeader 0',
      'tableRow 0',
    ]);
  });

  it.each([
    'AD 9 ..... Fleet sails north',
    '431-404 BC ..... Athens fights Sparta',
    'c.305–304 BCE Siege of Rhodes',
  ])('does not join the timeline entry %j to the one before it', (entry) => {
    const text = `c. 480 B.C. Greek fleet wins at Salamis\n${entry}`;

    expect(parseBlocks(text)).toHaveLength(2);
  });

  it('locates a sentence in the page and its emphasis in the sentence', () => {
    expect(parseBlocks('- Ebb. The **Moon** pulls.')[0]?.sentences[1]).toEqual({
      text: 'The Moon pulls.',
      spanStart: 7,
      spanEnd: 26,
      emphases: [{ start: 4, end: 8 }],
    });
  });

  it.each([
    ['front matter', '---\ntitle: Sea\n---\nTides turn.'],
    ['code', '```\ndepth = 4\n```\nTides turn.'],
    ['images and link targets', '![chart](chart.png)\n\n[Tides](https://example.com) turn.'],
    ["Bear's highlight", '::Tides:: turn.'],
    ['HTML and highlights', '<span>==Tides==</span>&nbsp;turn.'],
    ['footnotes', 'Tides turn.[^1]\n\n[^1]: Twice a day.'],
    ['a wiki’s marks', 'Tides turn.[2][3][citation needed]'],
    ['long front matter', `---\nsummary: ${'sea '.repeat(400)}\n---\nTides turn.`],
    ['a contents list', '- [Tides](#tides)\n2. [Waves](#waves)\n\nTides turn.'],
    ['a block identifier', 'Tides turn. ^a1b2c3'],
    ['misread citation marks', 'Tides turn.["?I]'],
    ['a line that is only a link', '[Go home](../index.md)\nTides turn.'],
    ['the fence around Markdown', '```md\nTides turn.\n```'],
    ['the properties of a Logseq block', 'collapsed:: true\nTides turn.'],
  ])('drops %s', (_, text) => {
    expect(listSentences(text)).toEqual(['Tides turn.']);
  });

  it.each([
    'Dr. Moss sails, e.g. on Sundays.',
    'John F. Kennedy sailed 2.5 miles.',
    'It costs $5 or $6.',
    '2**3 is 8.',
    'The charge is 1.6 x 10 ^-19',
    'Volume is a*b*c.',
    'Swap a[0] and a[1].',
    'A List<String> holds names.',
    'If a<b and c>d, stop.',
    'Check x==y and y==z.',
  ])('keeps %j whole', (text) => {
    expect(listSentences(text)).toEqual([text]);
  });

  it('joins hard-wrapped lines', () => {
    const text =
      'The highest tides of the year reach the Bay of\nFundy in spring, when the Sun and Moon pull\ntogether.';

    expect(listSentences(text)).toEqual([text.replaceAll('\n', ' ')]);
  });

  it.each([
    ['after an abbreviation', ['Hitch: a knot. It ties a line to a post, e.g.\nto a bollard']],
    [
      'in a title of two questions',
      ['What is a rig? Which ones can you use on a small\ndinghy?', 'A sloop.'],
    ],
    [
      'in a timeline',
      [
        '1805 - Nelson defeats the French fleet off Cape\nTrafalgar',
        '1869 - A canal links the Mediterranean and the\nRed Sea',
      ],
    ],
  ])('undoes a wrap %s', (_, entries) => {
    const unwrappedText = entries.map((entry) => entry.replace('\n', ' ')).join('\n');

    expect(listSentences(entries.join('\n'))).toEqual(listSentences(unwrappedText));
  });

  it('keeps lines typed without capitals or full stops apart', () => {
    const lines = ['the moon pulls the sea into two bulges', 'neap tides have the smallest range'];

    expect(listSentences(lines.join('\n'))).toEqual(lines);
  });

  it.each(['{{c1::Moon}}', '{{Moon}}'])('reads %j as a gap', (gap) => {
    expect(listSentences(`The ${gap} pulls.`)).toEqual(['The [Moon] pulls.']);
  });

  it('separates the points of a table cell', () => {
    expect(listSentences('| Neap | - Weak<br>- Monthly |')).toEqual(['Neap', '- Weak. - Monthly']);
  });

  it('reads Roman numerals as bullets', () => {
    expect(listSentences('iv. Ebb\nv. Flood')).toEqual(['Ebb', 'Flood']);
  });

  it('does not read the "v." of a wrapped case name as a bullet', () => {
    const text =
      'The law of salvage at sea was settled in Marlow\nv. Finch after a long and costly dispute.';

    expect(listSentences(text)).toEqual([text.replace('\n', ' ')]);
  });

  it.each([
    ['It sank on Oct. 9 at dawn.', 1],
    ['The crew obeyed Capt. Cook.', 1],
    ['It sank in Oct. Nobody drowned.', 2],
  ])('splits %j into %i', (text, sentenceCount) => {
    expect(listSentences(text)).toHaveLength(sentenceCount);
  });

  it.each([
    ['a closing tag', 'Reef early. #sailing #safety'],
    ['an emoji short code', ':warning: Reef early.'],
    ['a closing address', 'Reef early. https://example.com/reefing'],
    ['a hard line break', 'Reef early. \\'],
    ['a footnote mark', 'Reef early.†'],
    ['half of a highlight', '**==Reef early.**'],
  ])('leaves out %s', (_, text) => {
    expect(listSentences(text)).toEqual(['Reef early.']);
  });

  it('reads prose in a fence with no language', () => {
    expect(listSentences('```\nKeel: the spine of a hull\n```')).toEqual([
      'Keel: the spine of a hull',
    ]);
  });

  it('skips code in a fence with no language', () => {
    expect(listSentences('```\nfor sail in sails: hoist(sail)\n```')).toEqual([]);
  });

  it.each([
    ['options on one line', 'a) Sloop  b) Ketch', ['Sloop', 'Ketch']],
    ['a key on one line', '1. b 2. c 3. a', ['b', 'c', 'a']],
    [
      'cards on one line each',
      '- which side of the boat is called port? the left\nwhich light of the boat is green? starboard',
      [
        'which side of the boat is called port?',
        'the left',
        'which light of the boat is green?',
        'starboard',
      ],
    ],
  ])('separates %s', (_, text, expectedSentences) => {
    expect(listSentences(text)).toEqual(expectedSentences);
  });

  it('keeps a list item whole when its sentence ends in the next number', () => {
    expect(listSentences('1. Reef at force 2. Then rest.')).toEqual([
      'Reef at force 2.',
      'Then rest.',
    ]);
  });

  it.each([
    [
      'list items in a cell',
      '| Spars | <ul><li>Boom</li><li>Mast</li></ul> |',
      ['Spars', 'Boom. Mast'],
    ],
    [
      'lowercase list items in a cell',
      '| Spars | <li>boom</li><li>mast</li> |',
      ['Spars', 'boom; mast'],
    ],
    ['a closing break tag', '| Sloop | Cheap</br>Fast |', ['Sloop', 'Cheap. Fast']],
    ['an escaped pipe', '| Flag | red \\| white |', ['Flag', 'red | white']],
    ['a wiki link in a cell', '| [[Boats|Sloop]] | one mast |', ['Sloop', 'one mast']],
    ['a wiki link to a heading', 'Ease the [[#sheet]] first.', ['Ease the sheet first.']],
    ['a nested tag', 'Aft: toward the stern #Boats/terms', ['Aft: toward the stern']],
    ['a tag before a term', '- #def **Aft**: toward the stern', ['Aft: toward the stern']],
    ['a block identifier on its own line', 'Keels add weight.\n^a81f0c', ['Keels add weight.']],
    ['a mark count in escaped brackets', '## Define leeway \\[2\\]', ['Define leeway']],
  ])('reads %s', (_, text, expectedSentences) => {
    expect(listSentences(text)).toEqual(expectedSentences);
  });

  it.each([
    ['Halyard', 'heading'],
    ['Show answer', 'paragraph'],
  ])('reads the summary %j of a collapsed section as a %s', (summary, expectedKind) => {
    const [block] = parseBlocks(`<details><summary>${summary}</summary>\nA rope.\n</details>`);

    expect(block?.kind).toBe(expectedKind);
  });

  it('undoes a wrap inside brackets', () => {
    expect(listSentences('Ports (Oslo and old\nBergen)')).toEqual(['Ports (Oslo and old Bergen)']);
  });

  it('undoes the wraps that leave a few words below the longest lines', () => {
    const lines = [
      'Cog was the main cargo ship of the towns around',
      'Lubeck',
      'Knarr carried cattle',
      'Caravel was built for long voyages south beyond',
      'Cape Verde',
    ];

    expect(listSentences(lines.join('\n'))).toHaveLength(3);
  });

  it('keeps a lowercase entry apart from a full line where paragraphs start in lowercase', () => {
    const lines = [
      'Rigging',
      '',
      'halyard = the rope that hoists a sail right up its',
      'mast in any weather',
      '',
      'sheet = the rope that trims a sail to suit whatever',
      'wind is blowing at present',
      'stay = the wire that holds a mast up from ahead',
      'boom = a spar',
    ];

    expect(listSentences(lines.join('\n')).at(-1)).toBe('boom = a spar');
  });

  it('joins a wrap that falls before a word with a colon', () => {
    const lines = [
      'leeway: the sideways drift of a boat that is caused by the',
      'wind: the angle between the heading and the track that a',
      'boat really follows.',
      '',
      'fetch: the open water upwind.',
      '',
      'swell: waves from far away.',
    ];

    expect(parseBlocks(lines.join('\n'))).toHaveLength(3);
  });
});
