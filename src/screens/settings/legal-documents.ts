import { FREE_LIMITS } from '@/features/billing/tier-rules';
import { formatCount } from '@/lib/format';
import type { StackParamList } from '@/navigation/types';

type LegalDocument = {
  title: string;
  summary: string;
  sections: { heading: string; paragraphs: string[] }[];
};

const PRIVACY_POLICY: LegalDocument = {
  title: 'Privacy policy',
  summary:
    'Dogear has no account, no server, no ads and no tracking. We collect nothing about you.',
  sections: [
    {
      heading: 'Your notes stay on this device',
      paragraphs: [
        'Dogear reads your photos, PDFs and pasted text, and writes your questions, on this device. Your source text, page images, questions and typed answers are stored here and never sent anywhere.',
      ],
    },
    {
      heading: 'Backups',
      paragraphs: [
        'Source text and images are excluded from iCloud and Android backups, along with your questions and progress. A new or reset phone won’t have them, so keep your originals.',
      ],
    },
    {
      heading: 'Progress sync',
      paragraphs: [
        'Sync is off until you switch it on. It stores your progress in your own iCloud or Google Drive, where we can’t see it: subject names and colours, which questions you review, and when you answered each one, how long it took and whether you were right.',
        'Questions are identified only by a code. Sync never includes a question’s wording, options or answer, anything you typed as an answer, a source title, page text or an image.',
        'On Android, signing in to Google Drive shows Dogear your email address. Dogear doesn’t store it.',
      ],
    },
    {
      heading: 'Purchases',
      paragraphs: [
        'The App Store or Google Play handles payment under its own privacy policy. Dogear asks the store for its prices and whether you have Pro. It never sees your payment details.',
      ],
    },
    {
      heading: 'Camera, photos and reminders',
      paragraphs: [
        'Dogear uses the camera only when you scan a page, and sees only the photos and files that you pick. Reminders are scheduled on this device and show nothing from your notes.',
      ],
    },
    {
      heading: 'Google components on Android',
      paragraphs: [
        'On Android, text recognition, payment and Drive sign-in use components made by Google. They may send Google technical diagnostics, such as the device model, under Google’s privacy policy. These don’t include your text or images.',
      ],
    },
    {
      heading: 'Deleting your data',
      paragraphs: [
        'Deleting a source removes its text, images and questions. “Delete all data” in Settings removes all your notes and progress from this device. Progress that you synced stays in your iCloud or Google Drive until you remove Dogear’s data there. Switch sync off on each device first, or it will be uploaded again.',
      ],
    },
  ],
};

const TERMS_OF_USE: LegalDocument = {
  title: 'Terms of use',
  summary:
    'Your notes are yours, you can cancel at any time, and nothing is deleted when Pro ends.',
  sections: [
    {
      heading: 'Using Dogear',
      paragraphs: [
        'You may use Dogear for your own study on devices that you own or control. The terms of the store that you got it from also apply, including Apple’s standard licence agreement on iPhone and iPad.',
      ],
    },
    {
      heading: 'Your material',
      paragraphs: [
        'You keep all rights to what you import. Import only material that you’re allowed to use. We hold no copy of it and can’t recover it if your device is lost or the app is removed.',
      ],
    },
    {
      heading: 'Questions can be wrong',
      paragraphs: [
        'Text is recognised and questions are written automatically, so they can contain mistakes, including any in your notes. Check the source excerpt when in doubt. Dogear is a study aid: it gives no professional advice and promises no exam result.',
      ],
    },
    {
      heading: 'Free and Pro',
      paragraphs: [
        `Free includes quick quizzes and a study loop of ${formatCount(FREE_LIMITS.subjects, 'subject')}, ${FREE_LIMITS.sources} saved sources and ${FREE_LIMITS.reviewItems} review items. Pro removes those limits and adds batch imports, Exam mode, Analytics and progress sync.`,
        'If Pro ends, everything stays readable. Whatever exceeds the Free limits is locked until you make room or get Pro again.',
      ],
    },
    {
      heading: 'Payment and renewal',
      paragraphs: [
        'Your App Store or Google Play account is charged the price shown when you confirm. Monthly and Yearly renew automatically unless you cancel in the store’s subscription settings at least 24 hours before the period ends. After cancelling, you keep Pro for the time that you’ve paid for.',
        'Lifetime is a single payment. Removing the app or deleting your data doesn’t cancel a subscription. A purchase can be restored on any device that uses the same store account.',
      ],
    },
    {
      heading: 'Refunds and your rights',
      paragraphs: [
        'The store that you paid handles refunds, and a refund ends Pro. As far as the law allows, Dogear is provided as it is, without warranty. Nothing here limits your rights as a consumer.',
      ],
    },
  ],
};

export const LEGAL_DOCUMENTS: Record<StackParamList['LegalDocument']['name'], LegalDocument> = {
  privacy: PRIVACY_POLICY,
  terms: TERMS_OF_USE,
};
