import { useWindowDimensions } from 'react-native';
import { breakpoints, spacing } from '../config/theme';

export interface Layout {
  isPhone: boolean;
  hasPermanentDrawer: boolean;
  /** Horizontal padding of a screen's content. */
  gutter: number;
  /** Space between a screen's header and its content. */
  topGutter: number;
}

/** Large system text needs more room, so it selects the layout of a narrower window. */
export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  const effectiveWidth = width / Math.max(1, fontScale);
  const isPhone = effectiveWidth < breakpoints.tablet;
  return {
    isPhone,
    hasPermanentDrawer: effectiveWidth >= breakpoints.permanentDrawer,
    gutter: isPhone ? spacing.lg : spacing.xl,
    topGutter: isPhone ? spacing.md : 20,
  };
}
