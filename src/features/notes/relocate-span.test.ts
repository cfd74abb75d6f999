import { relocateSpan } from '@/features/notes/relocate-span';

const PREVIOUS_TEXT = 'Tides turn. The Moon pulls the sea.';
const SPAN = { spanStart: 12, spanEnd: 35 };

describe('relocateSpan', () => {
  it('follows a passage that moved', () => {
    expect(relocateSpan(PREVIOUS_TEXT, `New. ${PREVIOUS_TEXT}`, SPAN)).toEqual({
      spanStart: 17,
      spanEnd: 40,
    });
  });

  it('finds a passage whose case, spacing and markup changed', () => {
    expect(relocateSpan(PREVIOUS_TEXT, 'the **moon**\npulls the sea', SPAN)).toEqual({
      spanStart: 0,
      spanEnd: 26,
    });
  });

  it('takes the occurrence nearest the old offset', () => {
    const text = 'Tides turn. Tides turn. Tides turn.';
    const span = { spanStart: 12, spanEnd: 23 };

    expect(relocateSpan(text, `A ${text}`, span)?.spanStart).toBe(14);
  });

  it('returns null when a word of the passage changed', () => {
    expect(relocateSpan(PREVIOUS_TEXT, 'Tides turn. The Sun pulls the sea.', SPAN)).toBeNull();
  });
});
