import type { ReactNode } from 'react';
import { Image } from 'react-native';
import medallionImage from '@/assets/medallion.png';

const ASPECT_RATIO = 260 / 400;

export function Medallion({ height }: { height: number }): ReactNode {
  return (
    <Image
      aria-hidden
      source={medallionImage}
      fadeDuration={0}
      style={{ height, width: height * ASPECT_RATIO }}
    />
  );
}
