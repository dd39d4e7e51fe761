import type { ReactNode } from 'react';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { layout } from '../../theme/layout';
import { useReducedMotion } from '../../theme/useReducedMotion';
import { useTheme } from '../../theme/useTheme';
import { ButtonLayoutContext } from './buttonLayout';

export interface OverlayProps {
  /** Keep the component mounted and change this prop; unmounting it skips `onClosed`. */
  visible: boolean;
  /** The user asks to close: the backdrop, Android Back or a close button. */
  onClose: () => void;
  /** Closing has finished. iOS drops a camera, picker, share sheet or modal opened before this. */
  onClosed?: () => void;
}

interface OverlayContentProps extends OverlayProps {
  /** The accessible name. */
  label: string;
  animated?: boolean;
  children: ReactNode;
}

/** The modal under every dialog and sheet. */
export function Overlay({
  visible,
  onClose,
  onClosed,
  label,
  animated = true,
  children,
}: OverlayContentProps) {
  const backgroundColor = useTheme().colors.scrim;
  const isMotionReduced = useReducedMotion();
  const [hasOpened, setHasOpened] = useState(false);

  // Callers clear their state on close; the content stays as it was while it fades.
  const lastVisibleChildren = useRef(children);
  useLayoutEffect(() => {
    if (visible) {
      lastVisibleChildren.current = children;
    }
  });

  const handleContentUnmount = useRef(() => {});
  useLayoutEffect(() => {
    handleContentUnmount.current = () => {
      if (!visible) {
        setHasOpened(false);
        onClosed?.();
      }
    };
  });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={visible}
      animationType={animated && !isMotionReduced ? 'fade' : 'none'}
      supportedOrientations={['portrait', 'landscape']}
      onShow={() => setHasOpened(true)}
      onRequestClose={onClose}
    >
      <UnmountListener handlerRef={handleContentUnmount} />
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={layout.fill}
      >
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor }]}
        />
        <ButtonLayoutContext value="standalone">
          {visible ? children : lastVisibleChildren.current}
        </ButtonLayoutContext>
      </KeyboardAvoidingView>
      {/* Absorbs the second half of a double tap while the modal opens or closes. */}
      {!(visible && hasOpened) && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </Modal>
  );
}

/** Modal calls `onDismiss` only on iOS, but on every platform it unmounts its content once dismissed. */
function UnmountListener({
  handlerRef,
}: {
  handlerRef: { readonly current: () => void };
}) {
  useEffect(() => () => handlerRef.current(), [handlerRef]);
  return null;
}
