import { getEntitlement } from '@/features/billing/entitlement/entitlement-repository';
import { countQuotaUsage } from '@/features/billing/tier-checks';
import type { Quota } from '@/features/billing/tier-rules';
import { countStudyData, type StudyDataCounts } from '@/features/settings/study-data-repository';
import type { Entitlement } from '@/types/billing';
import type { StorageServices } from '@/types/services';

type SettingsData = {
  now: number;
  entitlement: Entitlement;
  quotaUsage: Record<Quota, number>;
  studyDataCounts: StudyDataCounts;
};

export async function loadSettings({ database, clock }: StorageServices): Promise<SettingsData> {
  return {
    now: clock.getNow(),
    entitlement: await getEntitlement(database),
    quotaUsage: {
      subjects: await countQuotaUsage(database, 'subjects'),
      sources: await countQuotaUsage(database, 'sources'),
      reviewItems: await countQuotaUsage(database, 'reviewItems'),
    },
    studyDataCounts: await countStudyData(database),
  };
}
