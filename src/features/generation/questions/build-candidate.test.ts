import { generateRound, listCandidates } from '@test/generation';

const GLOSSARY = `- Spit: a ridge of sand that grows out from the shore
- Tombolo: a bar of shingle that joins an island to the mainland
- Lagoon: a shallow pool cut off from the open sea
`;

async function getShownText(text: string) {
  const round = await generateRound(text, { count: 30 });
  return round.flatMap(({ prompt, options }) => [prompt, ...options]).join('\n');
}

describe('buildCandidate', () => {
  it('asks a cleanly written entry', async () => {
    expect(await getShownText(`${GLOSSARY}- Dune: a mound that forms behind a beach`)).toContain(
      'mound',
    );
  });

  it.each([
    ['a misspelt word', '- Dune: a mound that forms behnid a beach', 'mound'],
    ['a typing error', '- Dune: mound at the of back, seen at at low tide; grassy', 'mound'],
    ['an event that has two dates', '1850: The pier burns down\n1902: The pier burns down', 'pier'],
    ['a list about the course', '# Homework\n- Fieldwork: a survey of the local beach', 'survey'],
    ['a remedy', '# Problems and solutions\n- Erosion: a row of groynes along a beach', 'groynes'],
    ['an unresolved "this"', '- Dune: a mound that keeps this sand on a beach', 'mound'],
    ['a plural after its article', '- Dune: a sandy mounds that form behind a beach', 'mound'],
    [
      'its end after a blank line',
      '\nA dune is a mound of loose sand that forms behind two or three\n\nkinds of beach.',
      'mound',
    ],
    ['the parts of its answer', '- Haulout: a place for seals that are hauling out', 'seals'],
    ['a contents list', '- [Dune: a mound behind a beach](#dune)', 'mound'],
  ])('leaves out a line with %s', async (_, line, word) => {
    expect(await getShownText(GLOSSARY + line)).not.toContain(word);
  });

  it('asks nothing about an appraisal that fits many events', async () => {
    const text =
      'The Navigation Act marked a turning point in Dutch and English maritime commerce. This angered many. That was all.';

    expect(await listCandidates(text, 'short')).toEqual([]);
  });
});
