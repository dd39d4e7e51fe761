import type { CSSAnimationProperties } from 'react-native-reanimated';
import { durationsMs, spacing } from '../../theme/tokens';
import { useReducedMotion } from '../../theme/useReducedMotion';

const ANIMATIONS = {
  rise: {
    animationName: {
      from: { opacity: 0, transform: [{ translateY: spacing.xxl }] },
      to: { opacity: 1, transform: [{ translateY: 0 }] },
    },
    animationDuration: durationsMs.enter,
    animationTimingFunction: 'ease-out',
  },
  pulse: {
    animationName: {
      from: { opacity: 1 },
      '50%': { opacity: 0.45 },
      to: { opacity: 1 },
    },
    animationDuration: durationsMs.loop,
    animationIterationCount: 'infinite',
  },
  sweep: {
    animationName: {
      from: { transform: [{ translateX: '-100%' }] },
      to: { transform: [{ translateX: '100%' }] },
    },
    animationDuration: durationsMs.loop,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
} satisfies Record<string, CSSAnimationProperties>;

/** A style for an `Animated.View`, or nothing under reduced motion. */
export function useAnimation(
  name: keyof typeof ANIMATIONS,
): CSSAnimationProperties | undefined {
  return useReducedMotion() ? undefined : ANIMATIONS[name];
}
