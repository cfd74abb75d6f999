import fc from 'fast-check';

import { MAX_PAGE_COUNT, MAX_PASTE_LENGTH } from '@/features/notes/note-limits';
import { splitPastedText } from '@/features/notes/split-pasted-text';

const PARAGRAPH = 'The tide turns twice a day. '.repeat(20).trim();

describe('splitPastedText', () => {
  it('gives no page for blank text', () => {
    expect(splitPastedText(' \n\n ')).toEqual([]);
  });

  it('normalises line ends, spaces, accents and the byte-order mark', () => {
    expect(splitPastedText('\uFEFFHigh\u00A0tide \r\nMare\u0301e')).toEqual(['High tide\nMarée']);
  });

  it('keeps a heading on the page of its paragraph', () => {
    const pages = splitPastedText(`Tides\n\n${PARAGRAPH}\n\n`.repeat(18));

    expect(pages.map((page) => page.slice(0, 5))).toEqual(['Tides', 'Tides', 'Tides']);
  });

  it('keeps a code block on one page', () => {
    const code = `\`\`\`\n${'depth = 4.\n\n'.repeat(500)}\`\`\``;

    expect(splitPastedText(`${PARAGRAPH}\n\n${code}\n\n${PARAGRAPH}`)[0]).toContain(code);
  });

  it('never splits a surrogate pair', () => {
    const pages = splitPastedText(`a${'🌊'.repeat(MAX_PASTE_LENGTH / 2 - 1)}`);

    expect(pages.filter((page) => !page.endsWith('🌊'))).toEqual([]);
  });

  it('loses no visible character and stays within the page limit', () => {
    const unit = fc.array(fc.constantFrom('sea', '. ', ' ', '\n', '\n\n', '海'), { minLength: 1 });
    const property = fc.property(unit, fc.nat(MAX_PASTE_LENGTH), (parts, length) => {
      const text = ''.padEnd(length, parts.join(''));
      const pages = splitPastedText(text);
      expect(pages.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
      expect(pages.length).toBeLessThanOrEqual(MAX_PAGE_COUNT);
    });
    fc.assert(property, { seed: 1, numRuns: 40 });
  });
});
