import type { ThemeOptions } from '@mui/material';

const INSTANT_TRANSITIONS: ThemeOptions['transitions'] = {
  create: () => 'none',
  // A dialog stays mounted for its duration, even with no CSS transition.
  duration: { enteringScreen: 0, leavingScreen: 0 },
};

/** Removes the transitions of `theme` if the system asks for reduced motion. */
export function applyMotionPreference(theme: ThemeOptions): ThemeOptions {
  if (!matchMedia('(prefers-reduced-motion: reduce)').matches) return theme;
  return {
    ...theme,
    transitions: INSTANT_TRANSITIONS,
    // By default, a menu computes its duration from its height.
    components: { ...theme.components, MuiMenu: { defaultProps: { transitionDuration: 0 } } },
  };
}
