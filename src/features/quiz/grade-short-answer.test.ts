import fc from 'fast-check';

import { getAnswerKey, gradeShortAnswer } from '@/features/quiz/grade-short-answer';

function getGrade(answer: string, response: string, sourceText = '') {
  return gradeShortAnswer({ response, acceptedAnswers: [answer], sourceText });
}

describe('gradeShortAnswer', () => {
  it.each([
    ['Mitochondria', '  The MITOCHONDRIA. '],
    ['cell wall', 'cell-wall'],
    ['cell wall', 'a cellwall'],
    ['Battle of the Somme', 'battle of somme'],
    ["Ohm's law", 'Ohm’s law'],
    ['Ménière', 'Meniere'],
    ['caf\u00e9', 'cafe\u0301'],
    ['5 mg', '5mg'],
    ['1,000', '1000'],
    ['2.5', '(2.5)'],
    ['0.5', '.5'],
    ['5–10 mg', '5 - 10 mg'],
    ['C#', 'c#'],
    ['CO₂', 'co2'],
    ['10⁹', '10^9'],
    ['COVID-19', 'covid 19'],
    ['U.S.A.', 'usa'],
    ['N.A.T.O.', 'nato'],
    ['supply and demand', 'supply & demand'],
    ['Vitamin A deficiency', 'vitamin a deficiency'],
    ['Москва', 'москва'],
    ['?', '?'],
  ])('ignores case, articles, accents, punctuation and spacing: %s as %s', (answer, response) => {
    expect(getGrade(answer, response)).toBe('correct');
  });

  it.each([
    ['Mitochondria', 'mitochondra'],
    ['Mitochondria', 'nitochondria'],
    ['red blood cell', 'red blod cell'],
    ['Vitamin K', 'vitamn k'],
  ])('accepts one edit in a long answer: %s as %s', (answer, response) => {
    expect(getGrade(answer, response)).toBe('typo');
  });

  it('rejects two edits', () => {
    expect(getGrade('Mitochondria', 'the mitochondrion')).toBe('incorrect');
  });

  it('rejects one edit in an answer under six characters', () => {
    expect(getGrade('axon', 'axom')).toBe('incorrect');
  });

  it.each([
    ['2.5 mg', '25 mg'],
    ['0,125', '125'],
    ['100 mcg', '100 mg'],
    ['-5', '5'],
    ['100000', '200000'],
    ['July 1789', 'July 1788'],
    ['10⁹ cells', '109 cells'],
    ['5-10 mg', '510 mg'],
    ['1/2', '12'],
  ])('requires numbers and units to match exactly: %s as %s', (answer, response) => {
    expect(getGrade(answer, response)).toBe('incorrect');
  });

  it.each([
    ['Vitamin K', 'vitamin d'],
    ['Vitamin A', 'vitamin'],
    ['Vitamin A deficiency', 'vitamin deficiency'],
    ['hepatitis', 'hepatitis a'],
    ['A-band', 'band'],
    ['Factor VIII', 'Factor VII'],
    ['C++', 'C'],
    ['Blood type O-', 'blood type O'],
  ])('requires labels, numerals and symbols to match exactly: %s as %s', (answer, response) => {
    expect(getGrade(answer, response)).toBe('incorrect');
  });

  it('reads a leading "A" as a label when the source puts an article before it', () => {
    expect(getGrade('A band', 'band', 'The A band is dark.')).toBe('incorrect');
  });

  it('rejects a near miss that is another word of the source', () => {
    const sourceText = 'An alkane has single bonds. An alkene has a double bond.';
    expect(getGrade('alkane', 'alkene', sourceText)).toBe('incorrect');
  });

  it('accepts a missing final "s" even when the source has both forms', () => {
    const sourceText = 'Ribosomes build proteins. Each ribosome has two subunits.';
    expect(getGrade('ribosomes', 'ribosome', sourceText)).toBe('typo');
  });

  it.each(['', '   ', '...'])('rejects the empty response "%s"', (response) => {
    expect(getGrade('A', response)).toBe('incorrect');
  });

  it('gives the best grade among the accepted answers', () => {
    const acceptedAnswers = ['colour', 'color'];
    expect(gradeShortAnswer({ response: 'color', acceptedAnswers, sourceText: '' })).toBe(
      'correct',
    );
  });

  it('grades any non-blank answer as correct against itself', () => {
    const answers = fc
      .string({ unit: 'grapheme' })
      .map((text) => text.trim())
      .filter(Boolean);
    fc.assert(
      fc.property(answers, (answer) => {
        expect(getGrade(answer, answer)).toBe('correct');
      }),
      { seed: 1 },
    );
  });

  it('never accepts a different number', () => {
    fc.assert(
      fc.property(fc.integer(), fc.integer({ min: 1, max: 1000 }), (value, offset) => {
        expect(getGrade(`${value} metres`, `${value + offset} metres`)).toBe('incorrect');
      }),
      { seed: 1 },
    );
  });
});

describe('getAnswerKey', () => {
  it('is equal for answers that grading treats as the same', () => {
    expect(getAnswerKey('The Cell-Wall')).toBe(getAnswerKey('cell wall'));
  });

  it('differs for answers with different labels', () => {
    expect(getAnswerKey('Vitamin A deficiency')).not.toBe(getAnswerKey('vitamin deficiency'));
  });
});
