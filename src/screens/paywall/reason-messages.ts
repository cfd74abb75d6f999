import { FREE_LIMITS, type PaywallReason } from '@/features/billing/tier-rules';
import { formatCount } from '@/lib/format';

export const REASON_MESSAGES: Record<PaywallReason, string> = {
  subjects: `Free includes ${formatCount(FREE_LIMITS.subjects, 'subject')}. Pro has room for all.`,
  sources: `Free saves ${FREE_LIMITS.sources} sources. Pro keeps them all.`,
  reviewItems: `Free holds ${FREE_LIMITS.reviewItems} review items. Pro brings back every question you miss.`,
  batchImport: 'Free imports one at a time. Pro takes a whole stack of photos or PDFs.',
  exam: 'Exam mode is part of Pro. Sit timed exams that adapt to your weak spots.',
  analytics: 'Analytics is part of Pro. See what’s sticking and what needs work.',
  sync: 'Sync is part of Pro. Keep your progress in step across your devices.',
  locked: 'Pro unlocks all your subjects, sources and reviews, just as you left them.',
  upgrade: 'Room for everything you’re learning.',
};
