import { useWindowDimensions } from 'react-native';

import { sizes } from '@/theme/tokens';

export function useIsTabletLayout(): boolean {
  return useWindowDimensions().width >= sizes.tabletBreakpoint;
}
