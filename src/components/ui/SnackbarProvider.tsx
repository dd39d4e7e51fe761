import type { ReactNode } from 'react';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { useFontScale } from '../../theme/useFontScale';
import type { SnackbarContent } from './Snackbar';
import { Snackbar } from './Snackbar';

/** Returns a function that hides this snackbar early. */
type ShowSnackbar = (content: SnackbarContent) => () => void;

const MESSAGE_DURATION_MS = 5000;
const ACTION_DURATION_MS = 9000;
/** Taller than the footer and the tab bar at the default font size. */
const BOTTOM_BAR_CLEARANCE = 92;

const SnackbarContext = createContext<ShowSnackbar | null>(null);

/** Returns `showSnackbar`. A new snackbar replaces the current one; an open dialog or sheet covers it. */
export function useSnackbar(): ShowSnackbar {
  const showSnackbar = useContext(SnackbarContext);
  if (!showSnackbar) {
    throw new Error('useSnackbar requires a SnackbarProvider ancestor');
  }
  return showSnackbar;
}

export function SnackbarProvider({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const bottom =
    insets.bottom + BOTTOM_BAR_CLEARANCE * Math.max(useFontScale(), 1);
  const [current, setCurrent] = useState<
    (SnackbarContent & { id: number }) | null
  >(null);

  const lastId = useRef(0);

  const showSnackbar = useCallback<ShowSnackbar>(content => {
    lastId.current += 1;
    const id = lastId.current;
    setCurrent({ ...content, id });
    return () => setCurrent(shown => (shown?.id === id ? null : shown));
  }, []);

  useEffect(() => {
    if (!current) {
      return;
    }
    const timer = setTimeout(
      () => setCurrent(null),
      current.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [current]);

  function runAction() {
    setCurrent(null);
    current?.action?.onPress();
  }

  return (
    <SnackbarContext value={showSnackbar}>
      <View style={layout.fill}>
        {children}
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[styles.host, { bottom }]}
        >
          {/* View flattening would remove the live region, which draws nothing. */}
          <View collapsable={false} role="status" aria-live="polite">
            {current && (
              <Snackbar
                key={current.id}
                message={current.message}
                messageLineCount={current.messageLineCount}
                action={
                  current.action && {
                    label: current.action.label,
                    onPress: runAction,
                  }
                }
              />
            )}
          </View>
        </KeyboardStickyView>
      </View>
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', start: spacing.lg, end: spacing.lg },
});
