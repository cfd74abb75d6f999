import { getDirectionStyle } from '@/lib/text-direction';

describe('getDirectionStyle', () => {
  it.each(['התא הוא יחידת החיים', '_____ هي عاصمة مصر', '1948: הקמת המדינה'])(
    'sets "%s" right to left',
    (text) => expect(getDirectionStyle(text)).toMatchObject({ writingDirection: 'rtl' }),
  );

  it.each(['Cells divide.', 'Peace is שלום', '42', ''])('leaves "%s" unstyled', (text) =>
    expect(getDirectionStyle(text)).toBeUndefined(),
  );
});
