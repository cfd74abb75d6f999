import { analyzeText } from '@test/generation';

import { findCellHeaders } from '@/features/generation/outline/table-headers';

async function findLastCellHeaders(text: string) {
  const { node, index } = (await analyzeText(text)).sentences.at(-1)!;
  const headers = findCellHeaders(node, index);
  return headers && [headers.subject.text, headers.attribute];
}

describe('findCellHeaders', () => {
  it.each([
    [
      'terms down the side',
      '| Boat | Masts | Crew |\n|-|-|-|\n| Ketch | two | four |',
      ['Ketch', 'Crew'],
    ],
    ['an empty corner', '| | Sloop | Ketch |\n|-|-|-|\n| Masts | one | two |', ['Ketch', 'Masts']],
    [
      'fields down the side',
      '| Boat | Sloop | Ketch |\n|-|-|-|\n| Crew size | two | four |',
      ['Ketch', 'Crew size'],
    ],
    [
      'columns that the title compares',
      '# Sloop vs ketch\n\n| Boat | Sloop | Ketch |\n|-|-|-|\n| Masts | one | two |',
      ['Ketch', 'Masts'],
    ],
    ['separate lists', '| Pros | Cons |\n|-|-|\n| Cheap | Slow |', ['Cons', '']],
    [
      'lists of what is and is not allowed',
      '| Allowed | Banned |\n|-|-|\n| Rowing | Trawling |',
      ['Banned', ''],
    ],
    [
      'the sides of flashcards',
      '| Front | Back |\n|-|-|\n| Keel | a fin |',
      ['Keel', 'Definition'],
    ],
    ['two kinds side by side', '| Sloop | Ketch |\n|-|-|\n| one mast | two masts |', ['Ketch', '']],
    [
      'a first column that groups the rows',
      '| Fleet | Boat | Crew |\n|-|-|-|\n| Race | Laser | one |\n| Race | Etchells | three |',
      ['Etchells', 'Crew'],
    ],
    [
      'two tables side by side',
      '| Term | Meaning | Opposite | Meaning |\n|-|-|-|-|\n| Port | left | Starboard | right |',
      ['Starboard', 'Meaning'],
    ],
    [
      'a property of a remedy',
      '| Illness | Drug | Side effect |\n|-|-|-|\n| Seasickness | Hyoscine | dry mouth |',
      ['Hyoscine', 'Side effect'],
    ],
    ['lists of comparisons', '| Wood | Steel |\n|-|-|\n| More upkeep | Rusts |', ['Steel', '']],
  ])('reads a table with %s', async (_, text, expectedHeaders) => {
    expect(await findLastCellHeaders(text)).toEqual(expectedHeaders);
  });

  it.each([
    ['the inputs of a calculation', '| Input | Value |\n|-|-|\n| Wind | 12 knots |'],
    [
      'a later column under a title that names the second',
      '# Main ports\n\n| Island | Port | Population |\n|-|-|-|\n| Mull | Tobermory | 1,000 |',
    ],
    ['a row with a missing cell', '| Boat | Masts | Crew |\n|-|-|-|\n| Ketch | four |'],
    [
      'the hint of a flashcard',
      '| Front | Back | Trick |\n|-|-|-|\n| Keel | a fin | rhymes with heel |',
    ],
  ])('finds none for %s', async (_, text) => {
    expect(await findLastCellHeaders(text)).toBeNull();
  });

  it('leaves out a column whose cells answer its header', async () => {
    expect(
      await findLastCellHeaders('| Who | Why they sail |\n|-|-|\n| Racers | To win a cup |'),
    ).toBeNull();
  });

  it.each([
    [
      'field names below a neutral corner',
      '| Element | Wet berth | Swing mooring |\n|-|-|-|\n| Cost | high | low |\n| Capacity | ten | one |',
      ['Swing mooring', 'Capacity'],
    ],
    [
      'lettered kinds across the top',
      '| | A-class | J-class |\n|-|-|-|\n| Hulls | 2 | 1 |',
      ['J-class', 'Hulls'],
    ],
    [
      'kinds below "Type"',
      '| Type | Masts | Crew |\n|-|-|-|\n| Ketch | two | four |',
      ['Ketch', 'Crew'],
    ],
    [
      'an attribute with an aside across the top',
      '| Feature | Purpose (short) | Crew |\n|-|-|-|\n| Winch | hauling | two |',
      ['Winch', 'Crew'],
    ],
    [
      'a column of card numbers',
      '| Card # | French | English |\n|-|-|-|\n| 1 | voile | sail |',
      ['voile', 'English'],
    ],
  ])('finds the subject of a table with %s', async (_, text, expectedHeaders) => {
    expect(await findLastCellHeaders(text)).toEqual(expectedHeaders);
  });

  it.each([
    ['field names', 'Buoy\tShape\tColour\nPort mark\tCan\tRed', ['Port mark', 'Colour']],
    [
      'numbers below its header',
      'River\tLength\tMouth\nRhine\t1230 km\tNorth Sea',
      ['Rhine', 'Mouth'],
    ],
    [
      'another column count',
      'Boat\tRig\tHull\tCrew\nProa\tcrab claw\tdouble\ttwo',
      ['Proa', 'Crew'],
    ],
  ])(
    'separates an adjoining tab-separated table that has %s',
    async (_, table, expectedHeaders) => {
      const firstTable = 'Country\tCapital\tCurrency\nPeru\tLima\tSol\nJapan\tTokyo\tYen';

      expect(await findLastCellHeaders(`${firstTable}\n${table}`)).toEqual(expectedHeaders);
    },
  );

  it('does not take a row of common nouns for a second header', async () => {
    const table = 'Animal\tClass\tHome\nOtter\tMammal\tRiver\nGull\tBird\tCliff\nCod\tFish\tSea';

    expect(await findLastCellHeaders(table)).toEqual(['Cod', 'Home']);
  });
});
