import { addSavedQuestion, addSource, missQuestions } from '@test/builders';
import { createTestServices, type TestServices } from '@test/create-test-services';
import { readTables } from '@test/durability/inspect-storage';
import { setTier } from '@test/set-tier';
import { omit } from 'es-toolkit';

import { hasProAccess } from '@/features/billing/tier-checks';
import { deleteAllData } from '@/features/settings/delete-all-data';
import { updateSettings, useSettingsStore } from '@/features/settings/settings-store';
import { savePasteDraft } from '@/features/sources/paste-draft';
import { enableSync } from '@/features/sync/sync-actions';

async function readTablesExceptEntitlement({ database }: TestServices) {
  return omit(await readTables(database), ['Entitlement', 'sqlite_sequence']);
}

describe('deleteAllData', () => {
  it('leaves the tables of a fresh installation, with sync off and no tombstones', async () => {
    const services = createTestServices();
    await setTier(services, 'pro');
    await enableSync(services);
    await missQuestions(services, [(await addSavedQuestion(services)).question]);
    await addSource(services, { subjectId: null });
    await savePasteDraft(services, 'A draft');

    await deleteAllData(services);

    const expectedTables = await readTablesExceptEntitlement(createTestServices());
    expect(await readTablesExceptEntitlement(services)).toEqual(expectedTables);
  });

  it('keeps the purchase', async () => {
    const services = createTestServices();
    await setTier(services, 'pro');
    await deleteAllData(services);
    expect(await hasProAccess(services.database)).toBe(true);
  });

  it('resets every setting except the onboarding flag', async () => {
    updateSettings({ hasCompletedOnboarding: true, appearance: 'dark' });
    await deleteAllData(createTestServices());
    expect(useSettingsStore.getState()).toEqual({
      ...useSettingsStore.getInitialState(),
      hasCompletedOnboarding: true,
    });
  });
});
