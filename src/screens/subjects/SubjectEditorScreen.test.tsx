import { screen } from '@testing-library/react-native';
import { addSavedQuestion, addSubject } from '@test/builders';
import { createTestServices } from '@test/create-test-services';
import { fillField, pressButton, renderApp } from '@test/render-app';
import { Mutex } from 'es-toolkit';
import { AccessibilityInfo } from 'react-native';

async function openExistingSubject() {
  const services = createTestServices();
  await addSavedQuestion(services);
  renderApp(services);
  await pressButton(/Cell Biology/);
  await pressButton('Edit subject');
  return services;
}

describe('Subject Editor', () => {
  it('opens a new subject after saving it', async () => {
    renderApp(createTestServices());
    await pressButton('Add a subject');
    await fillField('Name', 'Chemistry');
    await pressButton('Save');
    expect(await screen.findByText('Add your first notes.')).toBeOnTheScreen();
  });

  it('shows a rename on Home', async () => {
    await openExistingSubject();
    await fillField('Name', 'Genetics');
    await pressButton('Save');
    await pressButton('Back');
    expect(await screen.findByRole('button', { name: /Genetics/ })).toBeOnTheScreen();
  });

  it.each([
    ['', 'Give your subject a name.'],
    ['x'.repeat(61), 'Use 60 characters or fewer.'],
    ['cell biology', 'You already have a subject with this name.'],
  ])('explains why the name "%s" is refused', async (name, expectedMessage) => {
    const services = createTestServices();
    await addSubject(services);
    renderApp(services);
    await pressButton('New subject');
    await fillField('Name', name);
    await pressButton('Save');
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('announces a refused name to screen readers', async () => {
    await openExistingSubject();
    await fillField('Name', '');
    await pressButton('Save');
    await screen.findByRole('alert');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Give your subject a name.',
    );
  });

  it('keeps typed text when the learner decides not to leave', async () => {
    await openExistingSubject();
    await fillField('Name', 'Genetics');
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Genetics');
  });

  it('discards typed text after confirmation', async () => {
    await openExistingSubject();
    await fillField('Name', 'Genetics');
    await pressButton('Close');
    await pressButton('Discard');
    expect(await screen.findByRole('heading', { name: 'Cell Biology' })).toBeOnTheScreen();
  });

  it('returns to an empty Home after deleting the only subject', async () => {
    await openExistingSubject();
    await pressButton('Delete subject');
    await pressButton('Delete');
    expect(await screen.findByText('Add a subject to start.')).toBeOnTheScreen();
  });

  it('shows that it is busy during a deletion', async () => {
    const { imageStore } = await openExistingSubject();
    const mutex = new Mutex();
    await mutex.acquire();
    jest.spyOn(imageStore, 'deleteImages').mockImplementation(() => mutex.acquire());
    await pressButton('Delete subject');

    await pressButton('Delete');

    expect(await screen.findByRole('button', { name: 'Deleting…' })).toBeBusy();
    mutex.release();
    await screen.findByText('Add a subject to start.');
  });
});
