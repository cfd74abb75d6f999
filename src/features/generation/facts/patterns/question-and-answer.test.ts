import { applyPattern, listMatches } from '@test/generation';

import { matchQuestionAndAnswer } from '@/features/generation/facts/patterns/question-and-answer';

describe('matchQuestionAndAnswer', () => {
  it.each([
    [
      'a marked card',
      'Q: Which knot makes a fixed loop?\nA: Bowline.',
      'Which knot makes a fixed loop?',
      'Bowline',
    ],
    [
      'questions with the answer on the next line',
      'Which side is port?\nLeft\n\nWhich light is green?\nStarboard',
      'Which side is port?',
      'Left',
    ],
    [
      'a definition, turned round',
      'Q: What is a halyard?\nA: A rope that raises a sail.',
      'Which term means “a rope that raises a sail”?',
      'halyard',
    ],
    [
      'an answer without its preposition',
      'Q: Where is ballast kept?\nA: In the keel.',
      'Where is ballast kept?',
      'keel',
    ],
    [
      'a printout with a colon after each question',
      '1. Which side is port?: Left\n2. Which light is green?: Starboard',
      'Which side is port?',
      'Left',
    ],
  ])('asks about %s', async (_, text, prompt, answer) => {
    expect(await applyPattern(matchQuestionAndAnswer, text)).toContainEqual([prompt, answer]);
  });

  it('ignores a rhetorical question', async () => {
    const matches = await applyPattern(
      matchQuestionAndAnswer,
      'So what keeps a boat afloat? Think about a bath.',
    );

    expect(matches).toEqual([]);
  });

  it.each([
    ['a date with a comma', 'October 21, 1805', { text: 'October 21, 1805', kind: 'date' }],
    ['the words before an elaboration', 'Noon, which is when the tide turned', { text: 'Noon' }],
    [
      'both ends of a range',
      '20 - 25 days after the fleet left port',
      { text: '20 - 25 days after the fleet left port' },
    ],
  ])('takes %s as the answer', async (_, answer, expectedTerm) => {
    const [match] = await listMatches(
      matchQuestionAndAnswer,
      `Q: When was the battle?\nA: ${answer}`,
    );

    expect(match?.term).toMatchObject(expectedTerm);
  });

  it.each([
    ['takes a lone "1." for', 'A: 1.', ['1']],
    ['does not take the number of a list for', 'A: 1. Reef the sail 2. Close the hatch', []],
  ])('%s the answer', async (_, back, expectedAnswers) => {
    const matches = await listMatches(
      matchQuestionAndAnswer,
      `Q: How many steps come first?\n${back}`,
    );

    expect(matches.map(({ term }) => term.text)).toEqual(expectedAnswers);
  });

  it.each([
    [
      'a sentence to complete',
      'Q: A young eel is called an\nA: Elver',
      'A young eel is called an _____.',
      'Elver',
    ],
    [
      'a gap of dashes',
      'Q: A ------ raises the sail.\nA: Halyard',
      'A _____ raises the sail.',
      'Halyard',
    ],
    [
      'a row of a spreadsheet',
      'Which knot makes a fixed loop?\tBowline',
      'Which knot makes a fixed loop?',
      'Bowline',
    ],
    [
      'a tagged card',
      'Which side is port? #card\nLeft\n\nWhich light is green? #card\nStarboard',
      'Which side is port?',
      'Left',
    ],
    ['a doubled question mark', 'Q: Which side is port??\nA: Left', 'Which side is port?', 'Left'],
  ])('reads %s', async (_, text, prompt, answer) => {
    expect(await applyPattern(matchQuestionAndAnswer, text)).toContainEqual([prompt, answer]);
  });

  it.each([
    ['a truth value', 'Q1: A ketch has one mast.\nAnswer: 0'],
    ['the first of several answers', 'Q: What are the parts of a sail?\nA: Luff'],
    ['one of many answers', 'Q: Name one seabird\nA: Gannet'],
    ['the first of two options', 'Which rig is faster?\nA: Sloop\nB: Ketch'],
    ['the answer to another question', 'Q2: Which rig is faster?\nA1: Bowline'],
    ['half of an answer', 'Q: Which rig is faster and why?\nA: Sloop'],
    ['a card with several right answers', 'Q: What are some knots?\nA: Bowline'],
  ])('finds no fact in %s', async (_, text) => {
    expect(await applyPattern(matchQuestionAndAnswer, text)).toEqual([]);
  });

  it.each([
    ['two cells', 'Halyard?\tA rope that hoists a sail'],
    ['a row with a hint', 'Halyard?\tA rope that hoists a sail\tThink of hauling'],
    [
      'an Anki export',
      '#notetype column:1\nBasic\tHalyard?\tA rope that hoists a sail\tThink of hauling',
    ],
  ])('asks for the bare term of a card in %s', async (_, text) => {
    expect(await applyPattern(matchQuestionAndAnswer, text)).toEqual([
      ['Which term means “a rope that hoists a sail”?', 'Halyard'],
    ]);
  });

  it('passes over a page reference between a question and its answer', async () => {
    const text = 'Q: Which rope hoists a sail? _pg. 11_\nA: Halyard';

    expect(await applyPattern(matchQuestionAndAnswer, text)).toEqual([
      ['Which rope hoists a sail?', 'Halyard'],
    ]);
  });

  it.each(['Covered above', 'Not provided', 'None of them', 'Describe the steps', 'TODO look up'])(
    'does not take %j for an answer',
    async (back) => {
      expect(
        await applyPattern(matchQuestionAndAnswer, `Q: Which knot makes a fixed loop?\nA: ${back}`),
      ).toEqual([]);
    },
  );

  it('does not take the next line for the answer to a gap that has its own', async () => {
    const text =
      '- A _____ makes a fixed loop: Bowline\n- Ropes are coiled clockwise\n- A _____ stops a rope: Figure eight';

    expect(await applyPattern(matchQuestionAndAnswer, text)).toEqual([]);
  });

  it.each(['And on a ketch?', 'What did he build?'])('ignores the follow-up %j', async (front) => {
    expect(await applyPattern(matchQuestionAndAnswer, `Q: ${front}\nA: A mizzen`)).toEqual([]);
  });

  it('keeps the preposition that opens a title', async () => {
    const [match] = await listMatches(
      matchQuestionAndAnswer,
      'Q: What did Archimedes write?\nA: On Floating Bodies',
    );

    expect(match?.term.text).toBe('On Floating Bodies');
  });

  it.each([
    [
      'bold numbers',
      '**1. Which side is port?**\nLeft.\n\n**2. Which light is green?**\nStarboard.',
    ],
    ['a bold marker', '**Q1. Which side is port?**\nA: Left'],
    ['an answer marker alone', 'Which side is port?\nAnswer: Left'],
    ['arrows', 'Which side is port? → Left\nWhich light is green? → Starboard'],
    ['no question marks', 'which side is port\nLeft\n\nwhich light is green\nStarboard'],
  ])('reads cards with %s', async (_, text) => {
    expect(await applyPattern(matchQuestionAndAnswer, text)).toContainEqual([
      'Which side is port?',
      'Left',
    ]);
  });

  it.each([
    'What do you call the rope that hoists a sail?',
    'What is it called when a boat tips over?',
    'A yawl sails 12 miles in two hours. What is her speed?',
  ])('keeps the front %j as it is', async (front) => {
    expect(await applyPattern(matchQuestionAndAnswer, `Q: ${front}\nA: Six`)).toEqual([
      [front, 'Six'],
    ]);
  });

  it('ignores a question about the reader', async () => {
    expect(
      await applyPattern(matchQuestionAndAnswer, 'Q: Which rig do you like?\nA: Sloop'),
    ).toEqual([]);
  });

  it('words a bare noun phrase as a task', async () => {
    expect(await applyPattern(matchQuestionAndAnswer, 'Rear mast of a ketch?\tMizzen')).toEqual([
      ['Name the rear mast of a ketch.', 'Mizzen'],
    ]);
  });

  it.each([
    ['2(l + w)', '2(l + w)'],
    ['Ca(OH)2', 'Ca(OH)2'],
    ['cos(x)', 'cos(x)'],
    ['port/starboard', 'port/starboard'],
    ['π / 4', 'π / 4'],
    ['distance / time', 'distance / time'],
    ['1 mile/hour', '1 mile/hour'],
    ['Speed = (log reading over hours)', 'Speed = (log reading over hours)'],
    ['Lead, poured in one piece', 'Lead'],
    ['Lead (e.g. in the keel of a yacht)', 'Lead'],
    ['Lead because it is dense', 'Lead'],
    ['Lead, a little iron and sand', 'Lead, a little iron and sand'],
    ['Usually, a block of lead', 'Usually, a block of lead'],
  ])('reads the back %j as %j', async (back, expectedAnswer) => {
    const [match] = await listMatches(
      matchQuestionAndAnswer,
      `Q: What serves as ballast?\nA: ${back}`,
    );

    expect(match?.term.text).toBe(expectedAnswer);
  });

  it.each([
    ['a double colon', 'Which side is port?::Left'],
    [
      'a numbered table',
      '| # | Question | Answer |\n|---|---|---|\n| 1 | Which side is port? | Left |',
    ],
    ['the marks of an exam', 'Which side is port? (2 marks)\nAnswer: Left'],
  ])('reads a card with %s', async (_, text) => {
    expect(await applyPattern(matchQuestionAndAnswer, text)).toEqual([
      ['Which side is port?', 'Left'],
    ]);
  });

  it('keeps the minus of a formula', async () => {
    const [front, back] = ['How do you calculate freeboard?', 'Depth - draught of the loaded hull'];

    expect(await applyPattern(matchQuestionAndAnswer, `Q: ${front}\nA: ${back}`)).toEqual([
      [front, back],
    ]);
  });

  it.each([
    ['a bold answer in a bullet', '- Which knot makes a fixed loop? **Bowline**', ['Bowline']],
    [
      'an answer below its title',
      'Question;\nWhich knot makes a fixed loop?\nAnswer;\nBowline',
      ['Bowline'],
    ],
    [
      'gaps with their answers after a colon',
      'The ____ stops the sideways drift: Keel\nA boat is steered with its ____: Rudder',
      ['Keel', 'Rudder'],
    ],
  ])('reads the answers of %s', async (_, text, expectedAnswers) => {
    const matches = await listMatches(matchQuestionAndAnswer, text);

    expect(matches.map(({ term }) => term.text)).toEqual(expectedAnswers);
  });

  it.each([
    [
      'a second task',
      '1. Why do boats heel? Give an example of each cause.\n2. Why do sails flap?',
    ],
    [
      'the comment on a displayed formula',
      'Q: What is the formula for hull speed?\nA: Longer hulls are faster than short ones.',
    ],
    [
      'an emphasized title',
      'Which knot makes a loop?\nNot sure\n\nWhich side is port?\n\n_Anchors_\n\n- A kedge is light.',
    ],
    [
      'the answer to the next question',
      '# Knots\n\n- Bowline\n\nWhich knot makes a loop?\n\n- Sheet bend\n\nWhich knot joins two ropes?',
    ],
    ['a hint', 'Q: Which sail is in front?\nA: Hint: three letters'],
    ['a denial', 'Q: Which side is port?\nA: Not right. **Left**.'],
  ])('does not take %s for the answer', async (_, text) => {
    expect(await listMatches(matchQuestionAndAnswer, text)).toEqual([]);
  });

  it('takes a denial that nothing follows for the answer', async () => {
    expect(
      await applyPattern(
        matchQuestionAndAnswer,
        'Q: What was the verdict on the captain?\nA: Not guilty',
      ),
    ).toEqual([['What was the verdict on the captain?', 'Not guilty']]);
  });
});
