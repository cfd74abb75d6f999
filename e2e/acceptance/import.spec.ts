import { getButton, getText, openApp, pressButton } from '../support/app';
import { grantPro } from '../support/billing';
import { expect, test } from '../support/fixtures';
import { generateQuiz, getPageTextField, pasteNotes, pickFixtures } from '../support/import';

const LECTURE_NUMBERS = [1, 2, 3, 4, 5];

test.beforeEach(({ page }) => openApp(page));

test('acceptance 3: a photo of printed text gives editable text and a character count', async ({
  page,
}) => {
  await pressButton(page, 'Quick quiz');
  await pickFixtures(page, 'Photo or screenshot', ['printed-page.jpg']);

  await expect(getPageTextField(page)).toHaveValue(/Mitochondria/);
  await expect(getPageTextField(page)).toBeEditable();
  await expect(getText(page, /^1 page · [1-9][\d,]* characters$/)).toBeVisible();
});

test('acceptance 4: a blank image fails with a message', async ({ page }) => {
  await pressButton(page, 'Quick quiz');
  await pickFixtures(page, 'Photo or screenshot', ['blank.png']);

  await expect(getText(page, 'No readable text found.')).toBeVisible();
});

test('acceptance 5: the source of each of 10 multiple-choice questions contains its answer', async ({
  page,
}) => {
  await pressButton(page, 'Quick quiz');
  await pasteNotes(page);
  await generateQuiz(page, { types: ['mcq'] });

  for (let questionNumber = 1; questionNumber <= 10; questionNumber += 1) {
    await getText(page, `${questionNumber} / 10`).waitFor();
    await page.getByRole('radio').first().click();
    await pressButton(page, 'Submit');
    const optionLabel = await page
      .getByRole('radio', { name: ', correct answer' })
      .getAttribute('aria-label');
    await pressButton(page, 'Show source');

    const answer = optionLabel!.replace(', correct answer', '');
    await expect(page.getByTestId('excerpt-highlight')).toContainText(answer, { ignoreCase: true });
    await pressButton(page, 'Close sheet');
    await pressButton(page, 'Next');
  }
});

test('acceptance 9: five PDFs become five sources on Pro', async ({ page }) => {
  await grantPro(page);
  await pressButton(page, 'Quick quiz');
  await pickFixtures(
    page,
    'PDF file',
    LECTURE_NUMBERS.map((number) => `lecture-${number}.pdf`),
  );

  const sourceTabs = page.getByRole('tablist', { name: 'Sources' }).getByRole('tab');
  await expect(sourceTabs).toHaveCount(5);
  for (const number of LECTURE_NUMBERS) {
    await sourceTabs.nth(number - 1).click();
    await expect(page.getByLabel('Title')).toHaveValue(new RegExp(`lecture.${number}`, 'i'));
    await expect(getPageTextField(page)).not.toBeEmpty();
  }
});

test('the shots of an unfinished scan are read after a reload', async ({ page }) => {
  await grantPro(page);
  await pressButton(page, 'Quick quiz');
  await pickFixtures(page, 'Camera scan', ['printed-page.jpg']);
  await pickFixtures(page, 'Scan another page', ['blank.png']);
  await getButton(page, 'Read 2 pages').waitFor();

  await page.reload();
  await pressButton(page, /Continue your scan/);
  await pressButton(page, 'Read 2 pages');

  await expect(getPageTextField(page)).toHaveValue(/Mitochondria/);
});

test('an edit to an unsaved source survives a reload', async ({ page }) => {
  const editedText = 'Chloroplasts capture light energy in plant cells.';
  await pressButton(page, 'Quick quiz');
  await pasteNotes(page);
  await getPageTextField(page).fill(editedText);
  await getText(page, `1 page · ${editedText.length} characters`).waitFor();

  await page.reload();
  await getButton(page, /Continue with/).click();

  await expect(getPageTextField(page)).toHaveValue(editedText);
});
