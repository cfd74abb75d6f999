import { act, screen } from '@testing-library/react-native';
import { addSubject } from '@test/builders';
import { createTestServices } from '@test/create-test-services';
import { createFakeFilePicker } from '@test/fakes/fake-file-picker';
import { buildImageFile } from '@test/fakes/fake-files';
import { RECOGNIZED_TEXT } from '@test/fakes/fake-text-recognizer';
import { openImport } from '@test/import-steps';
import { pressButton, renderApp, restartApp } from '@test/render-app';
import { addShots, dropScanDraftFromMemory, leaveCameraOpen } from '@test/scan-draft';

import { listSubjectSources, listUnsavedSources } from '@/features/sources/source-repository';
import { deleteSubject } from '@/features/subjects/subject-actions';

describe('camera scan', () => {
  it('reads a single shot at once on Free', async () => {
    await openImport();
    await pressButton('Camera scan');
    expect(await screen.findByLabelText('Page text')).toHaveDisplayValue(RECOGNIZED_TEXT);
  });

  it('makes one source from the shots that are kept on Pro', async () => {
    await openImport({ tier: 'pro' });
    await pressButton('Camera scan');
    await pressButton('Scan another page');
    await pressButton('Scan another page');
    await pressButton('Remove page 3');
    await pressButton('Read 2 pages');
    expect(await screen.findByText(/^Page 1 of 2 ·/)).toBeOnTheScreen();
  });

  it('asks before shots are dropped', async () => {
    await openImport({ tier: 'pro' });
    await pressButton('Camera scan');
    await pressButton('Back');
    expect(await screen.findByText('Stop this import?')).toBeOnTheScreen();
  });

  it('deletes the shots when the import is stopped', async () => {
    const { imageStore } = await openImport({ tier: 'pro' });
    await pressButton('Camera scan');
    await pressButton('Back');
    await pressButton('Stop import');
    expect(await imageStore.listPaths()).toEqual([]);
  });

  it('returns to the choices when the only shot is removed', async () => {
    await openImport({ tier: 'pro' });
    await pressButton('Camera scan');
    await pressButton('Remove page 1');
    expect(await screen.findByRole('button', { name: 'PDF file' })).toBeOnTheScreen();
  });

  it('reports a shot that cannot be stored', async () => {
    const { imageStore } = await openImport({ tier: 'pro' });
    jest.spyOn(imageStore, 'saveFile').mockRejectedValue(new Error('The disk is full'));
    await pressButton('Camera scan');
    expect(await screen.findByText(/That couldn’t be saved/)).toBeOnTheScreen();
  });

  it('links to the system settings when access is denied', async () => {
    const filePicker = createFakeFilePicker({ isCameraDenied: true });
    await openImport({ filePicker });
    await pressButton('Camera scan');
    await pressButton('Open settings');
    expect(filePicker.hasOpenedSettings).toBe(true);
  });

  it('still imports a photo when access is denied', async () => {
    await openImport({ filePicker: createFakeFilePicker({ isCameraDenied: true }) });
    await pressButton('Camera scan');
    await pressButton('Import another way');
    await pressButton('Photo or screenshot');
    expect(await screen.findByLabelText('Page text')).toHaveDisplayValue(RECOGNIZED_TEXT);
  });
});

describe('a scan that a restart interrupted', () => {
  async function launchWithDraft() {
    const services = createTestServices();
    const subject = await addSubject(services);
    await addShots(services, [buildImageFile()], subject.id);
    renderApp(services);
    return { services, subject };
  }

  it('continues from Home with another page', async () => {
    const services = await openImport({ tier: 'pro' });
    await pressButton('Camera scan');
    await screen.findByText('Page 1');
    await act(dropScanDraftFromMemory);
    restartApp(services);
    await pressButton(/Continue your scan/);
    await pressButton('Scan another page');
    await pressButton('Read 2 pages');
    expect(await screen.findByText(/^Page 1 of 2 ·/)).toBeOnTheScreen();
  });

  it('reads the shot that the camera returned meanwhile, on Free', async () => {
    const claimPendingPhoto = async () => buildImageFile();
    const services = createTestServices({
      filePicker: { ...createFakeFilePicker(), claimPendingPhoto },
    });
    leaveCameraOpen(services);
    renderApp(services);
    await pressButton(/Continue your scan/);
    await pressButton('Read 1 page');
    expect(await screen.findByLabelText('Page text')).toHaveDisplayValue(RECOGNIZED_TEXT);
  });

  it('reports a pending shot that cannot be read', async () => {
    const claimPendingPhoto = () => Promise.reject(new Error('No file'));
    const services = createTestServices({
      filePicker: { ...createFakeFilePicker(), claimPendingPhoto },
    });
    leaveCameraOpen(services);
    renderApp(services);
    expect(await screen.findByText(/Your last photo couldn’t be kept/)).toBeOnTheScreen();
  });

  it('warns of a lost shot if the camera was open and the picker has no result', async () => {
    const services = createTestServices();
    leaveCameraOpen(services);
    renderApp(services);
    expect(await screen.findByText(/closed while the camera was open/)).toBeOnTheScreen();
  });

  it('does not warn of a lost shot if the camera had closed', async () => {
    await launchWithDraft();
    await screen.findByRole('button', { name: /Continue your scan/ });
    expect(screen.queryByText(/closed while the camera was open/)).toBeNull();
  });

  it('offers no further page on Free', async () => {
    await launchWithDraft();
    await pressButton(/Continue your scan/);
    await screen.findByText('Page 1');
    expect(screen.queryByRole('button', { name: 'Scan another page' })).toBeNull();
  });

  it('goes into the subject that it was started for', async () => {
    const { services, subject } = await launchWithDraft();
    await pressButton(/Continue your scan/);
    await pressButton('Read 1 page');
    await screen.findByLabelText('Page text');
    expect(await listSubjectSources(services.database, subject.id)).toHaveLength(1);
  });

  it('becomes a quick quiz if its subject is gone', async () => {
    const services = createTestServices();
    const subject = await addSubject(services);
    await addShots(services, [buildImageFile()], subject.id);
    await deleteSubject(services, subject.id);
    renderApp(services);
    await pressButton(/Continue your scan/);
    await pressButton('Read 1 page');
    await screen.findByLabelText('Page text');
    expect(await listUnsavedSources(services.database)).toHaveLength(1);
  });

  it('opens in place of the camera when a new scan starts', async () => {
    await launchWithDraft();
    await pressButton('Quick quiz');
    await pressButton('Camera scan');
    expect(await screen.findByText('Your scan is still here.')).toBeOnTheScreen();
  });

  it('stays on Home after Back', async () => {
    await launchWithDraft();
    await pressButton(/Continue your scan/);
    await pressButton('Back');
    expect(await screen.findByRole('button', { name: /Continue your scan/ })).toBeOnTheScreen();
  });

  it('leaves Home once it is discarded', async () => {
    await launchWithDraft();
    await pressButton(/Continue your scan/);
    await pressButton('Discard scan');
    await pressButton('Discard');
    await pressButton('Back');
    await screen.findByText('Your subjects');
    expect(screen.queryByText('Continue your scan')).toBeNull();
  });
});
