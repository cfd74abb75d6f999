import { drawPage, drawWords, readPageLines, readPageTexts } from '@test/draw-page';

const BODY = 'Acids release hydrogen ions in water.';

describe('running text', () => {
  it.each(['7', '- 7 -', 'Page 7 of 12', 'vii', 'Chemistry notes            7'])(
    'drops the footer %j from a single page',
    async (footer) => {
      expect(await readPageLines(drawPage([BODY], { footer }))).toEqual([BODY]);
    },
  );

  it('drops a header that repeats', async () => {
    const page = drawPage([BODY], { header: 'Chemistry notes' });

    expect(await readPageTexts([page, page])).toEqual([BODY, BODY]);
  });

  it('drops changing headers whose number counts the pages', async () => {
    const pages = ['1.1 ACIDS 4', '5 CHAPTER ONE', '1.2 BASES 6'].map((header) =>
      drawPage([BODY], { header }),
    );

    expect(await readPageTexts(pages)).toEqual([BODY, BODY, BODY]);
  });

  it('keeps a first line that does not repeat', async () => {
    const pages = ['Acids', 'Bases'].map((header) => drawPage([BODY], { header }));

    expect(await readPageTexts(pages)).toEqual([`Acids\n\n${BODY}`, `Bases\n\n${BODY}`]);
  });

  it('keeps a large title that slides share', async () => {
    const slide = drawPage([BODY]);
    slide.fragments.push({ text: 'Acids', left: 50, top: 30, width: 50, height: 20 });

    expect(await readPageTexts([slide, slide])).toEqual([`Acids\n\n${BODY}`, `Acids\n\n${BODY}`]);
  });

  it('keeps the last row of a table in the bottom margin', async () => {
    const fragments = drawWords(['Carbon            12', '', 'Oxygen            16'], 730);

    expect(await readPageLines({ ...drawPage([]), fragments })).toEqual([
      'Carbon | 12',
      'Oxygen | 16',
    ]);
  });
});

describe('page breaks', () => {
  const FIRST_PAGE = drawPage(['A base turns red lit-']);

  it('moves the end of a split sentence to the page where it starts', async () => {
    const texts = await readPageTexts([FIRST_PAGE, drawPage([`mus paper blue. ${BODY}`])]);

    expect(texts).toEqual(['A base turns red litmus paper blue.', BODY]);
  });

  it('skips a caption at the top of the next page', async () => {
    const texts = await readPageTexts([
      FIRST_PAGE,
      drawPage(['Figure 2: Dyes', '', 'mus paper blue.']),
    ]);

    expect(texts).toEqual(['A base turns red litmus paper blue.', 'Figure 2: Dyes']);
  });
});

describe('figures', () => {
  it('drops the numbers along the axis of a chart', async () => {
    expect(await readPageLines(drawPage([BODY, '', '20', '', '10', '', '0']))).toEqual([BODY]);
  });

  it('keeps a number that stands alone', async () => {
    expect(await readPageLines(drawPage([BODY, '', '42']))).toEqual([BODY, '42']);
  });
});
