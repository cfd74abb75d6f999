import { applyPattern } from '@test/generation';

import { matchNextStage } from '@/features/generation/facts/patterns/next-stage';

describe('matchNextStage', () => {
  it.each([
    [
      'the next stage',
      '## Stages of a launch\n1. Rigging\n2. Floating\n3. Trimming',
      'In “Stages of a launch”, what comes right after “Rigging”?',
      'Floating',
    ],
    [
      'the first step of a numbered process',
      '## Launch procedure\n1. Rigging\n2. Floating\n3. Trimming',
      'In “Launch procedure”, what comes first?',
      'Rigging',
    ],
    [
      'an instruction',
      '## Steps of reefing\n1. Ease the halyard\n2. Pull down the tack\n3. Tie off the points',
      'In “Steps of reefing”, what comes right after “Ease the halyard”?',
      'Pull down the tack',
    ],
  ])('asks about %s', async (_, text, prompt, answer) => {
    expect(await applyPattern(matchNextStage, text)).toContainEqual([prompt, answer]);
  });

  it.each([
    ['a process in no stated order', '## Launch procedure\n- Rigging\n- Floating\n- Trimming'],
    ['a numbered list of other things', '## Deck skills\n1. Rigging\n2. Floating\n3. Trimming'],
    [
      'a title that only ends in a sequence word',
      '## Towns on the border\n1. Berwick\n2. Kelso\n3. Gretna',
    ],
    [
      'instructions whose title states no order',
      '## Winter storage\n1. Drain the engine\n2. Wash the sails\n3. Cover the deck',
    ],
  ])('ignores %s', async (_, text) => {
    expect(await applyPattern(matchNextStage, text)).toEqual([]);
  });

  it('finds no order in a list of reasons', async () => {
    const text =
      'Why is a log useful?\n1. Record the weather\n2. Measure the distance\n3. Prove the route';

    expect(await applyPattern(matchNextStage, text)).toEqual([]);
  });

  it('ignores a numbered list below the name of a method', async () => {
    expect(
      await applyPattern(matchNextStage, '# Lunar method\n1. Sextant\n2. Almanac\n3. Chronometer'),
    ).toEqual([]);
  });

  it('ignores stages that are named by their number', async () => {
    const text =
      '## Stages of a storm\n1. Phase 1: calm air\n2. Phase 2: rising wind\n3. Phase 3: heavy rain';

    expect(await applyPattern(matchNextStage, text)).toEqual([]);
  });
});
