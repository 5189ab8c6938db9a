import { useWindowDimensions } from 'react-native';
import { type CoupletLayout, getCoupletLayout } from '@/lib/reading/couplet-layout';
import { SIZE } from '@/theme/tokens';
import { useSetting } from './use-setting';

export function useCoupletLayout(): CoupletLayout {
  const { width, fontScale } = useWindowDimensions();
  const [fontSize] = useSetting('fontSize');
  const [showMeanings] = useSetting('showMeanings');
  if (showMeanings) return 'withMeanings';
  return getCoupletLayout(Math.min(width, SIZE.maxContentWidth), fontSize * fontScale);
}
