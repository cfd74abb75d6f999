import type { TextColor } from '@/components/ui/Text';

/** Pairs of a soft background and the text colour that is legible on it. */
export const TONES = {
  neutral: { className: 'bg-muted', color: 'muted-foreground' },
  primary: { className: 'bg-primary-soft', color: 'primary-text' },
  info: { className: 'bg-info-soft', color: 'info' },
  success: { className: 'bg-success-soft', color: 'success' },
  danger: { className: 'bg-danger-soft', color: 'danger' },
} as const satisfies Record<string, { className: string; color: TextColor }>;

export type Tone = keyof typeof TONES;
