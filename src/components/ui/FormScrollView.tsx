import type { ReactNode, Ref } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type {
  KeyboardAwareScrollViewProps,
  KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';

interface FormScrollViewProps extends KeyboardAwareScrollViewProps {
  /** A `Footer`, which rides above the keyboard. */
  footer?: ReactNode;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** Keeps the focused field, and the error below it, clear of the keyboard and the footer. */
export function FormScrollView({
  footer,
  contentContainerStyle,
  ...scrollProps
}: FormScrollViewProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  // The keyboard covers the home bar, so the footer gives up that part of its padding.
  const openedOffset = Math.max(insets.bottom - spacing.md, 0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        style={layout.fill}
        {...scrollProps}
        contentContainerStyle={[
          layout.content,
          styles.fields,
          contentContainerStyle,
        ]}
      />
      {footer ? (
        <KeyboardStickyView offset={{ opened: openedOffset }}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.lg } });
