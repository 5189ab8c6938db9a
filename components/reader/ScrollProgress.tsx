import { type ReactNode, useEffect } from 'react';
import { clamp, useSharedValue } from 'react-native-reanimated';
import { ProgressLine } from '@/components/ui/ProgressLine';
import type { ListScroll } from '@/hooks/use-list-scroll';
import type { Couplet } from '@/lib/book/book-package';

export function ScrollProgress({ list }: { list: ListScroll<Couplet> }): ReactNode {
  const progress = useSharedValue(0);

  useEffect(
    () =>
      list.subscribe(() => {
        const { offset, maxOffset } = list.getGeometry();
        progress.set(maxOffset > 0 ? clamp(offset / maxOffset, 0, 1) : 0);
      }),
    [list, progress],
  );

  return <ProgressLine progress={progress} />;
}
