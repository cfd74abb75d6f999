import { screen, waitFor } from '@testing-library/react-native';
import { addSavedQuestion, missQuestions } from '@test/builders';
import { createTestServices } from '@test/create-test-services';
import { fillField, pressButton, pressControl, renderApp } from '@test/render-app';
import { setTier } from '@test/set-tier';

import { enableSync } from '@/features/sync/sync-actions';

async function openSettingsWithData(services = createTestServices()) {
  await missQuestions(services, [(await addSavedQuestion(services)).question]);
  await services.imageStore.saveFile('file:///page.jpg', 'page.jpg');
  renderApp(services);
  await pressButton('Settings');
  return services;
}

async function confirmDeletion() {
  await pressButton(/Delete all data/);
  await fillField('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete everything');
}

describe('Delete all data', () => {
  it('acceptance 12: ends on the empty Home with no image files', async () => {
    const { imageStore } = await openSettingsWithData();
    await confirmDeletion();
    expect(await screen.findByText('Add a subject to start.')).toBeOnTheScreen();
    expect(await imageStore.listPaths()).toEqual([]);
  });

  it.each(['', 'DELET', 'delete'])('stays disabled for the text "%s"', async (text) => {
    await openSettingsWithData();
    await pressButton(/Delete all data/);
    await fillField('Type DELETE to confirm', text);
    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  it('asks for the text again after a cancel', async () => {
    await openSettingsWithData();
    await pressButton(/Delete all data/);
    await fillField('Type DELETE to confirm', 'DELETE');
    await pressButton('Keep my data');
    await pressButton(/Delete all data/);
    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  it('says that cloud progress remains while sync is on', async () => {
    const services = createTestServices();
    await setTier(services, 'pro');
    await enableSync(services);
    await openSettingsWithData(services);
    await pressButton(/Delete all data/);
    expect(await screen.findByText(/stays in your cloud storage/)).toBeOnTheScreen();
  });

  it('cancels the scheduled reminders', async () => {
    const { reminderScheduler } = await openSettingsWithData();
    await pressControl('switch', /Review reminder/);
    await waitFor(() => expect(reminderScheduler.scheduledTimes).not.toEqual([]));
    await confirmDeletion();
    await waitFor(() => expect(reminderScheduler.scheduledTimes).toEqual([]));
  });

  it('reports files that could not be deleted', async () => {
    const { imageStore } = await openSettingsWithData();
    imageStore.deleteAllFiles = () => Promise.reject(new Error('EIO'));
    await confirmDeletion();
    expect(await screen.findByText(/Not everything could be deleted/)).toBeOnTheScreen();
  });
});
