import { arrangeOptions, listCollectiveOptions } from '@/features/questions/collective-options';
import { createRandomSource } from '@/lib/random';

describe('listCollectiveOptions', () => {
  it.each([
    [
      ['yawl', 'ketch'],
      ['Both ketch and yawl', 'Neither ketch nor yawl'],
    ],
    [['yawl', 'ketch', 'sloop'], ['None of these']],
    [['yawl', 'ketch', 'sloop', 'cutter'], []],
  ])('fills %j up with %j', (terms, expectedOptions) => {
    expect(listCollectiveOptions(terms)).toEqual(expectedOptions);
  });
});

describe('arrangeOptions', () => {
  it.each([1, 2, 3])('ends with "Both" and "Neither" for seed %i', (seed) => {
    const options = ['Neither ketch nor yawl', 'Yawl', 'Both ketch and yawl', 'Ketch'];

    expect(arrangeOptions(options, createRandomSource(seed)).slice(2)).toEqual([
      'Both ketch and yawl',
      'Neither ketch nor yawl',
    ]);
  });
});
