import celebrating from '@assets/mascot/celebrating.png';
import confused from '@assets/mascot/confused.png';
import graduate from '@assets/mascot/graduate.png';
import greeting from '@assets/mascot/greeting.png';
import logo from '@assets/mascot/logo.png';
import reading from '@assets/mascot/reading.png';
import searching from '@assets/mascot/searching.png';
import sleeping from '@assets/mascot/sleeping.png';
import type { ReactNode } from 'react';
import { Image } from 'react-native';

const POSE_IMAGES = {
  celebrating,
  confused,
  graduate,
  greeting,
  logo,
  reading,
  searching,
  sleeping,
};

export type MascotPose = keyof typeof POSE_IMAGES;

export function Mascot({ pose, size }: { pose: MascotPose; size: number }): ReactNode {
  return (
    <Image
      aria-hidden
      accessibilityIgnoresInvertColors
      source={POSE_IMAGES[pose]}
      fadeDuration={0}
      style={{ width: size, height: size }}
    />
  );
}
