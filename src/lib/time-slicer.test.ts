import { createTimeSlicer } from '@/lib/time-slicer';

describe('createTimeSlicer', () => {
  afterEach(() => jest.restoreAllMocks());

  it('lets a timer run between items once a slice is used up', async () => {
    const now = jest.spyOn(Date, 'now').mockReturnValue(0);
    const events: string[] = [];
    setTimeout(() => events.push('timer'), 0);

    await createTimeSlicer(new AbortController().signal).mapItems(['first', 'second'], (item) => {
      events.push(item);
      now.mockReturnValue(40);
    });

    expect(events).toEqual(['first', 'timer', 'second']);
  });
});
