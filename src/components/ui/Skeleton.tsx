import type { ReactNode } from 'react';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { layout } from '../../theme/layout';
import { useAnimation } from './useAnimation';

const SKELETON_DELAY_MS = 150;

interface SkeletonProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Pulses its `SkeletonBlock` children. It stays blank at first, so that a quick load does not flash. */
export function Skeleton({ children, style }: SkeletonProps) {
  const { t } = useTranslation();
  const pulse = useAnimation('pulse');
  const [isShown, setIsShown] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsShown(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={styles.area}>
      {isShown && (
        <Animated.View
          accessible
          role="progressbar"
          aria-label={t('ui.loading')}
          style={[layout.content, style, pulse]}
        >
          {children}
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, flexShrink: 1, overflow: 'hidden' },
});
