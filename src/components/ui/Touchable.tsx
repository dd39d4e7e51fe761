import type { RefObject } from 'react';
import { useRef } from 'react';
import type {
  GestureResponderEvent,
  PressableProps,
  StyleProp,
  ViewStyle,
} from 'react-native';
import { Pressable, StyleSheet } from 'react-native';

/** A handler that returns a promise blocks further presses until it settles. */
export type PressHandler = () => unknown;

export interface TouchableProps extends Omit<
  PressableProps,
  'onPress' | 'style'
> {
  onPress: PressHandler;
  /** Every press acts, however quick: for toggles, steppers and Undo. */
  repeatable?: boolean;
  /** Ignores presses without looking disabled. */
  busy?: boolean;
  /** Controls that share it count as one for a double tap. */
  lastPressAtMsRef?: RefObject<number>;
  style?: StyleProp<ViewStyle>;
}

/** Measured between event timestamps; a press without one is guarded only while its handler runs. */
const DOUBLE_TAP_INTERVAL_MS = 400;

/** The base of every control: pressed feedback, and a double tap acts once. */
export function Touchable({
  onPress,
  repeatable = false,
  busy = false,
  lastPressAtMsRef,
  disabled,
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps) {
  const isPending = useRef(false);
  const ownPressAtMs = useRef(-Infinity);
  const lastPressAtMs = lastPressAtMsRef ?? ownPressAtMs;

  async function pressOnce(event?: GestureResponderEvent) {
    const pressAtMs = event?.timeStamp;
    if (
      isPending.current ||
      (pressAtMs && pressAtMs - lastPressAtMs.current < DOUBLE_TAP_INTERVAL_MS)
    ) {
      return;
    }
    lastPressAtMs.current = pressAtMs ?? -Infinity;
    isPending.current = true;
    try {
      await onPress();
    } finally {
      isPending.current = false;
    }
  }

  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={event => {
        void (repeatable ? onPress() : pressOnce(event));
      }}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && !busy && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
