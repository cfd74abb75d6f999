import { getButton, openApp, openTab, pressButton, runDevCommand } from '../support/app';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { enterAnyResponse, finishQuiz } from '../support/quiz';

test('a practice round', async ({ page }) => {
  test.slow();
  await openApp(page);
  await runDevCommand(page, 'loadSampleLibrary');
  await pressButton(page, /Cell Biology/);
  await pressButton(page, 'Practice');
  await pressButton(page, 'Close quiz');
  await captureScreen(page, 'quiz-close');
  await pressButton(page, 'Keep going');

  const capturedNames = new Set<string>();
  async function captureOnce(name: string) {
    if (!capturedNames.has(name)) await captureScreen(page, name, { includesTablet: true });
    capturedNames.add(name);
  }

  do {
    await enterAnyResponse(page);
    const optionCount = await page.getByRole('radio').count();
    const type = { 0: 'short', 2: 'tf', 4: 'mcq' }[optionCount];
    await captureOnce(`quiz-${type}`);
    await pressButton(page, 'Submit');
    await captureOnce(`quiz-${type}-feedback`);
    await pressButton(page, 'Show source');
    await captureOnce('excerpt-sheet');
    await pressButton(page, 'Close sheet');
    if (type === 'short') {
      await pressButton(page, 'I was right');
      await captureOnce('quiz-short-correct');
    }
    await pressButton(page, 'Next');
    await getButton(page, 'Submit').or(getButton(page, 'Done')).waitFor();
  } while (!(await getButton(page, 'Done').isVisible()));
  await captureOnce('results');
});

test('the review queue', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Review');
  await captureScreen(page, 'review-empty');
  await runDevCommand(page, 'loadSampleLibrary');
  await captureScreen(page, 'review', { includesTablet: true });
  await getButton(page, /Missed/)
    .first()
    .click();
  await captureScreen(page, 'review-item');
  await pressButton(page, 'Report bad question');
  await getButton(page, 'Undo').waitFor();
  await captureScreen(page, 'toast');
  await pressButton(page, 'Start review');
  await finishQuiz(page);
  await pressButton(page, 'Done');
  await page.getByRole('heading', { name: 'Next review at' }).waitFor();
  await captureScreen(page, 'review-next');
});
