import { fireEvent, screen } from '@testing-library/react-native';
import { addSavedQuestion, answerQuestion } from '@test/builders';
import { createTestServices } from '@test/create-test-services';
import { pressButton, pressControl, renderApp } from '@test/render-app';
import { setTier } from '@test/set-tier';
import { minutesInDay } from 'date-fns/constants';
import { uniq } from 'es-toolkit';
import { Dimensions } from 'react-native';
import { Circle, Text as SvgText } from 'react-native-svg';

import type { Tier } from '@/types/billing';

function setFontScale(fontScale: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

async function openAnalytics({
  tier = 'pro',
  idleDayCount = 0,
  fontScale = 1,
}: { tier?: Tier; idleDayCount?: number; fontScale?: number } = {}) {
  setFontScale(fontScale);
  const services = createTestServices();
  await setTier(services, tier);
  const { question } = await addSavedQuestion(services, { prompt: 'What makes ATP?' });
  await answerQuestion(services, question, { correct: true });
  await answerQuestion(services, question, { correct: false });
  services.clock.advanceMinutes(idleDayCount * minutesInDay);
  renderApp(services);
  await pressButton('Analytics');
}

/** A chart draws nothing until it has a size. */
async function layOutChart(summary: RegExp) {
  const chart = await screen.findByLabelText(summary);
  const [canvas] = chart.findAll((node) => node.props.onLayout !== undefined);
  fireEvent(canvas!, 'layout', { nativeEvent: { layout: { width: 318, height: 148 } } });
  return chart;
}

it('shows the charts to a Free learner after an upgrade', async () => {
  await openAnalytics({ tier: 'free' });
  await pressButton('Unlock with Pro');
  await pressButton('Continue with Yearly');

  expect(await screen.findByText('Weakest sources')).toBeOnTheScreen();
});

it('invites a first quiz when nothing has been answered', async () => {
  const services = createTestServices();
  await setTier(services, 'pro');
  renderApp(services);
  await pressButton('Analytics');

  expect(await screen.findByText('No answers yet.')).toBeOnTheScreen();
});

it.each(['Accuracy over time. Cell Biology: 50% overall.', 'Due each day. Today: 1 question.'])(
  'gives screen readers the summary "%s"',
  async (summary) => {
    await openAnalytics();

    expect(await screen.findByLabelText(summary)).toBeOnTheScreen();
  },
);

it('draws one day of data as one marker', async () => {
  await openAnalytics();

  expect((await layOutChart(/^Accuracy over time/)).findAllByType(Circle)).toHaveLength(1);
});

it.each([
  [/^Accuracy over time/, '0% 50% 100% Sat Sun Mon Tue Wed Thu Fri'],
  [/^Due each day/, '1 Today 15 Jan 21 Jan'],
])('labels the chart %s', async (summary, expected) => {
  await openAnalytics();

  const labels = (await layOutChart(summary)).findAllByType(SvgText);

  expect(labels.map((label) => label.props.children).join(' ')).toBe(expected);
});

it('labels every second day, ending with today, at twice the text size', async () => {
  await openAnalytics({ fontScale: 2 });

  const labels = (await layOutChart(/^Accuracy over time/)).findAllByType(SvgText);

  expect(labels.map((label) => label.props.children).join(' ')).toBe('0% 50% 100% Sat Mon Wed Fri');
});

it('shows older answers in a longer range', async () => {
  await openAnalytics({ idleDayCount: 10 });
  await screen.findByText('No answers lately.');
  await pressControl('radio', '30 days');

  expect(await screen.findByLabelText(/Cell Biology: 50% overall/)).toBeOnTheScreen();
});

it('starts practice on a weak source with one tap', async () => {
  await openAnalytics();
  await pressButton('Practice: Organelles');

  expect(await screen.findByText('What makes ATP?')).toBeOnTheScreen();
});

describe.each([/^Accuracy over time/, /^Due each day/])('the labels of the chart %s', (summary) => {
  it.each([
    [1, 12],
    [1.5, 18],
    [3, 24],
  ])('at font scale %d have size %d', async (fontScale, expectedSize) => {
    await openAnalytics({ fontScale });

    const labels = (await layOutChart(summary)).findAllByType(SvgText);

    expect(uniq(labels.map((label) => label.props.fontSize))).toEqual([expectedSize]);
  });
});
