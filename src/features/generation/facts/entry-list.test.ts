import { indexText } from '@test/generation';

const ANCHORS = `# Anchors
- Plough - used to anchor small boats overnight
- Claw - grips firmly in mud and sand
- Grapnel - hooks into rocks and coral
- Mushroom - sinks slowly into soft silt`;

describe('describesWholeList', () => {
  it('drops a purpose that only repeats the title of its list', async () => {
    const { getFact } = await indexText(ANCHORS);

    expect(() => getFact('Plough')).toThrow('No askable fact');
  });

  it('keeps a description that is particular to its entry', async () => {
    const { getFact } = await indexText(ANCHORS);

    expect(getFact('Grapnel').clue).toMatch(/hooks into rocks and coral/i);
  });
});
