import { getText, openApp, openTab, pressButton, runDevCommand } from '../support/app';
import { grantPro } from '../support/billing';
import { captureScreen } from '../support/capture';
import { chooseTimedExam, openExamSetup } from '../support/exam';
import { test } from '../support/fixtures';
import { enterAnyResponse } from '../support/quiz';

test('a timed exam', async ({ page }) => {
  test.slow();
  await openExamSetup(page);
  await pressButton(page, 'More questions');
  await captureScreen(page, 'exam-setup-few-questions');
  await pressButton(page, 'Fewer questions');
  await chooseTimedExam(page);
  await captureScreen(page, 'exam-setup', { includesTablet: true });

  // A fixed system time leaves the timer to `advanceClock`, however long the captures take.
  await page.clock.setFixedTime(Date.now());
  await pressButton(page, 'Start exam');
  for (let questionNumber = 2; questionNumber <= 8; questionNumber += 1) {
    await enterAnyResponse(page);
    await pressButton(page, 'Submit');
    await page.getByLabel(`Question ${questionNumber} of 10`).waitFor();
  }
  await enterAnyResponse(page);
  await captureScreen(page, 'exam-question');
  await pressButton(page, 'Close exam');
  await captureScreen(page, 'exam-close');

  await page.reload();
  await getText(page, 'Continue your exam').waitFor();
  await captureScreen(page, 'exam-resume');
  await pressButton(page, /Continue your exam/);
  await runDevCommand(page, 'advanceClock', 4.3);
  await captureScreen(page, 'exam-last-minute');

  await page.reload();
  await getText(page, 'Continue your exam').waitFor();
  await runDevCommand(page, 'advanceClock', 1);
  await getText(page, 'See your exam results').waitFor();
  await captureScreen(page, 'exam-resume-expired');
  await pressButton(page, /See your exam results/);
  await getText(page, 'Score by source').waitFor();
  await captureScreen(page, 'exam-results', { includesTablet: true });
  await getText(page, 'Your answers').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'exam-results-answers');
});

test('exam setup without questions', async ({ page }) => {
  await openApp(page);
  await grantPro(page);
  await pressButton(page, 'Add a subject');
  await page.getByRole('textbox', { name: 'Name' }).fill('Physiology');
  await pressButton(page, 'Save');
  await pressButton(page, 'Exam mode');
  await captureScreen(page, 'exam-setup-empty');
});

test('the review reminder', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: /Review reminder/ }).click();
  await page.getByLabel('Reminder time').fill('19:30');
  await page.getByLabel('Reminder time').blur();
  await captureScreen(page, 'settings-reminder');
});
