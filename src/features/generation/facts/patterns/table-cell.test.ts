import { applyPattern, listMatches } from '@test/generation';

import { matchTableCell } from '@/features/generation/facts/patterns/table-cell';

describe('matchTableCell', () => {
  it.each([
    [
      'a glossary row',
      '| Term | Meaning |\n|---|---|\n| Bow | the front end of a boat |',
      'Which term means “the front end of a boat”?',
      'Bow',
    ],
    [
      'a short value',
      '| Country | Capital | Currency |\n|---|---|---|\n| Peru | Lima | Sol |',
      'What is the currency of Peru?',
      'Sol',
    ],
    [
      'a column of a comparison',
      '| | Sloop | Ketch |\n|---|---|---|\n| Structure | One tall mast | Two shorter masts |',
      '“Two shorter masts” describes the structure of which of these?',
      'Ketch',
    ],
    [
      'columns that are separate lists',
      '| RAM | ROM |\n|---|---|\n| Volatile | Permanent |',
      'Which term matches “Permanent”?',
      'ROM',
    ],
  ])('asks about %s', async (_, text, prompt, answer) => {
    expect(await applyPattern(matchTableCell, text)).toContainEqual([prompt, answer]);
  });

  it('ignores a yes or no', async () => {
    const matches = await applyPattern(
      matchTableCell,
      '| Boat | Keel | Engine |\n|---|---|---|\n| Dinghy | no | no |',
    );

    expect(matches).toEqual([]);
  });

  it('asks about each bullet of a cell', async () => {
    const matches = await listMatches(
      matchTableCell,
      '| Term | Meaning |\n|---|---|\n| Ketch | - Two masts on deck<br>- Small sails for gales |',
    );

    expect(matches.map(({ clue }) => clue)).toEqual(['Two masts on deck', 'Small sails for gales']);
  });

  it.each([
    ['of an everyday thing', '| Load | Mass |\n|---|---|\n| Food boxes | 40 kg |'],
    ['in a worked example', '# Worked example\n\n| Load | Mass |\n|---|---|\n| Bowsprit | 40 kg |'],
    ['that is an exact price', '| Part | Cost |\n|---|---|\n| Bowsprit | $40.00 |'],
  ])('ignores a figure %s', async (_, text) => {
    expect(await applyPattern(matchTableCell, text)).toEqual([]);
  });

  it('never falsifies a later item of three lists, which may hold for all of them', async () => {
    const matches = await listMatches(
      matchTableCell,
      `| Sloop | Ketch | Schooner |
|---|---|---|
| Carries one tall mast near the middle | Carries a mizzen mast aft | Carries a short foremast forward |
| Points very close to the wind | Balances well under a reduced sail | Reaches quickly in the trade winds |`,
    );

    expect(matches.at(-1)).toMatchObject({ types: ['tf'], claim: { reversal: null } });
  });

  it('asks for a figure of a technical term', async () => {
    const matches = await applyPattern(
      matchTableCell,
      '| Load | Mass |\n|---|---|\n| Bowsprit | 40 kg |',
    );

    expect(matches).toEqual([['What is the mass of “Bowsprit”?', '40 kg']]);
  });

  it.each([
    [
      'columns that name places',
      '| Title | Wales | Norway |\n|---|---|---|\n| Chief port | Milford | Bergen |',
      'What is the chief port of Norway?',
      'Bergen',
    ],
  ])('reads %s', async (_, text, prompt, answer) => {
    expect(await applyPattern(matchTableCell, text)).toContainEqual([prompt, answer]);
  });

  it.each([['a calculation', '| Load | Mass |\n|---|---|\n| Ballast | 900 |\n| Total | 1400 |']])(
    'finds no fact in %s',
    async (_, text) => {
      expect(await applyPattern(matchTableCell, text)).toEqual([]);
    },
  );

  it.each([
    ['Used for', 'fishing', 'What is “Trawler” used for?'],
    ['Built by', 'Colin Archer', '“Trawler” was built by _____.'],
    ['Year launched', '1892', '“Trawler” was launched in _____.'],
    ['Year', '1892', 'Which year goes with “Trawler”?'],
    ['Needs', 'nets', '“Trawler” needs _____.'],
    ['Length (m)', '39', 'What is the length (m) of “Trawler”?'],
    ['Source of power', 'diesel', 'What is the source of power for “Trawler”?'],
    ['Plural', 'trawlers', 'What is the plural of “Trawler”?'],
    ['Meaning', 'fishing boat', 'What does “Trawler” mean?'],
  ])('words the header %j', async (header, value, expectedPrompt) => {
    expect(
      await applyPattern(matchTableCell, `Vessel\t${header}\tNotes\nTrawler\t${value}`),
    ).toEqual([[expectedPrompt, value]]);
  });

  it('completes a lettered row label with its header', async () => {
    const text = 'Category\tArea\tNotes\nA\topen ocean\tany wind\nB\toffshore\tup to force eight';

    expect(await applyPattern(matchTableCell, text)).toContainEqual([
      'What is the area of “Category A”?',
      'open ocean',
    ]);
  });

  it('leaves out the tags, sounds and examples of exported cards', async () => {
    const text =
      'la vela [sound:vela.mp3]\tsail<br><i>Iza la vela.</i>\tboats\nel ancla\tanchor\tboats';

    expect(await applyPattern(matchTableCell, text)).toEqual([
      ['What goes with “la vela”?', 'sail'],
      ['What goes with “el ancla”?', 'anchor'],
    ]);
  });

  it('gives a row with an empty first cell the term of the row above', async () => {
    const matches = await listMatches(
      matchTableCell,
      '| Boat | Sail | Effect |\n|---|---|---|\n| Ketch | Jib | pulls the bow away from the wind |\n| | Mizzen | turns the bow into the wind |',
    );

    expect(matches.at(-1)).toMatchObject({
      term: { text: 'Ketch' },
      clue: expect.stringContaining('turns the bow'),
    });
  });

  it('skips a row whose sentence a stray separator has cut', async () => {
    const table =
      '| Term | Definition | |\n|-|-|-|\n| Meridian | Runs in a north | south direction. |';

    expect(await listMatches(matchTableCell, table)).toEqual([]);
  });

  it('keeps the minus of a mutant gene', async () => {
    const [match] = await listMatches(matchTableCell, 'recA-\ta strain that cannot repair its DNA');

    expect(match?.term.text).toBe('recA-');
  });

  it('words the header "What it holds" as a verb', async () => {
    const table =
      '| Part | Material | What it holds |\n|-|-|-|\n| Forestay | wire | the mast against the pull of the sail |';

    expect(await applyPattern(matchTableCell, table)).toContainEqual([
      'Which of these holds “the mast against the pull of the sail”?',
      'Forestay',
    ]);
  });

  it('names the column of a reaction to the subject', async () => {
    const table =
      '| Law | Description | Public Reaction |\n|-|-|-|\n| Harbour Act | | A long strike by the pilots of every port |';
    const [match] = await listMatches(matchTableCell, table);

    expect(match?.question).toContain('the public reaction');
  });

  it('makes no true/false statement of an advantage', async () => {
    const table =
      '| Rig | Masts | Advantages |\n|-|-|-|\n| Sloop | one | Easy to handle with a small crew |';

    expect((await listMatches(matchTableCell, table)).at(-1)?.types).toEqual(['mcq']);
  });

  it('asks for an amount below an abbreviated header', async () => {
    const table = '| Radio | Max. Range | Band |\n|-|-|-|\n| VHF set | 40 km | |';

    expect(await applyPattern(matchTableCell, table)).toEqual([
      ['What is the maximum range of “VHF set”?', '40 km'],
    ]);
  });

  it('does not ask the unruled header of two columns', async () => {
    const matches = await listMatches(
      matchTableCell,
      'Book\tAuthor\nTyphoon\tConrad\nKidnapped\tStevenson\nRedburn\tMelville',
    );

    expect(matches.map(({ term }) => term.text)).toEqual(['Conrad', 'Stevenson', 'Melville']);
  });

  it('asks the first row of two columns whose values are all field names', async () => {
    const matches = await listMatches(matchTableCell, 'Fathom\tLength\nTonne\tMass\nKnot\tSpeed');

    expect(matches.map(({ term }) => term.text)).toContain('Length');
  });
});
