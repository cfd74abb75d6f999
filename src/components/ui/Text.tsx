import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from '@/theme/tokens';

// Large and control text scales less than body text, as in the system's own type ramp.
const VARIANTS = {
  display: { className: 'font-heavy text-display', maxScale: 1.4 },
  title: { className: 'font-heavy text-title', maxScale: 1.5 },
  question: { className: 'font-strong text-question', maxScale: 1.8 },
  heading: { className: 'font-heavy text-heading', maxScale: 1.8 },
  button: { className: 'font-heavy text-control', maxScale: 1.4 },
  option: { className: 'font-strong text-control', maxScale: 2 },
  label: { className: 'font-heavy text-body', maxScale: 2 },
  bodyStrong: { className: 'font-strong text-body', maxScale: 2 },
  body: { className: 'font-body text-body', maxScale: 2 },
  passage: { className: 'font-notes text-passage', maxScale: 2 },
  captionStrong: { className: 'font-heavy text-caption', maxScale: 2 },
  caption: { className: 'font-body text-caption', maxScale: 2 },
  microStrong: { className: 'font-heavy text-micro', maxScale: 2 },
  micro: { className: 'font-body text-micro', maxScale: 2 },
};

const COLOR_CLASSES = {
  foreground: 'text-foreground',
  'muted-foreground': 'text-muted-foreground',
  'primary-foreground': 'text-primary-foreground',
  'primary-text': 'text-primary-text',
  info: 'text-info',
  success: 'text-success',
  danger: 'text-danger',
  card: 'text-card',
  white: 'text-white',
} satisfies Partial<Record<ColorToken, string>>;

const EMPHASIS_CLASSES = {
  strong: 'font-heavy',
  highlight: 'bg-highlight text-foreground',
  underline: 'underline',
};

export type TextColor = keyof typeof COLOR_CLASSES;

export type TextEmphasis = keyof typeof EMPHASIS_CLASSES;

type TextProps = NativeTextProps & { variant?: keyof typeof VARIANTS; color?: TextColor };

export function Text({
  variant = 'body',
  color = 'foreground',
  className,
  ...textProps
}: TextProps): ReactNode {
  return (
    <NativeText
      className={clsx(VARIANTS[variant].className, COLOR_CLASSES[color], className)}
      maxFontSizeMultiplier={VARIANTS[variant].maxScale}
      {...textProps}
    />
  );
}

export function getMaxTextScale(variant: keyof typeof VARIANTS): number {
  return VARIANTS[variant].maxScale;
}

type TextSpanProps = NativeTextProps & { emphasis: TextEmphasis };

/** An emphasised run inside a `Text`, from which it inherits its size. */
export function TextSpan({ emphasis, ...textProps }: TextSpanProps): ReactNode {
  return <NativeText className={EMPHASIS_CLASSES[emphasis]} {...textProps} />;
}
