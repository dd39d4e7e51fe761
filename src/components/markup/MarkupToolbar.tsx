import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MarkupTool, StrokeShape } from '../../domain/strokes';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';
import { useScaledWidth } from '../../theme/useScaledWidth';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { ColorPicker } from './ColorPicker';

const SHAPES: { shape: StrokeShape; icon: IconName }[] = [
  { shape: 'pen', icon: 'brush-outline' },
  { shape: 'arrow', icon: 'arrow-forward' },
  { shape: 'circle', icon: 'ellipse-outline' },
];

/** Below this scaled width, the three tools fit on one line only without their icons. */
const MIN_ICON_WIDTH = 255;

interface MarkupToolbarProps {
  tool: MarkupTool;
  canDraw: boolean;
  canUndo: boolean;
  canClear: boolean;
  onToolChange: (tool: MarkupTool) => void;
  onUndo: () => void;
  onClear: () => void;
  /** The caption field, which rides above the keyboard while the tools stay behind it. */
  children: ReactNode;
}

export function MarkupToolbar({
  tool,
  canDraw,
  canUndo,
  canClear,
  onToolChange,
  onUndo,
  onClear,
  children,
}: MarkupToolbarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const showsIcons = useScaledWidth() >= MIN_ICON_WIDTH;
  const [toolsHeight, setToolsHeight] = useState(0);

  return (
    <KeyboardStickyView offset={{ opened: toolsHeight }} style={styles.panel}>
      {children}
      <View
        onLayout={event => setToolsHeight(event.nativeEvent.layout.height)}
        style={[styles.tools, { paddingBottom }]}
      >
        <View style={styles.row}>
          <ColorPicker
            value={tool.color}
            disabled={!canDraw}
            onChange={color => onToolChange({ ...tool, color })}
          />
          <Button
            repeatable
            variant="link"
            tone="default"
            icon={showsIcons ? 'arrow-undo' : undefined}
            label={t('common.actions.undo')}
            disabled={!canDraw || !canUndo}
            onPress={onUndo}
          />
          <Button
            variant="link"
            tone="default"
            label={t('common.actions.clear')}
            disabled={!canDraw || !canClear}
            onPress={onClear}
            style={styles.clear}
          />
        </View>
        <View
          role="radiogroup"
          aria-label={t('photos.tool')}
          style={styles.row}
        >
          {SHAPES.map(({ shape, icon }) => (
            <Button
              key={shape}
              repeatable
              role="radio"
              aria-checked={shape === tool.shape}
              variant={shape === tool.shape ? 'primary' : 'neutral'}
              icon={showsIcons ? icon : undefined}
              label={t(`photos.shapes.${shape}`)}
              disabled={!canDraw}
              onPress={() => onToolChange({ ...tool, shape })}
              style={styles.shape}
            />
          ))}
        </View>
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
  },
  tools: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  clear: { marginStart: spacing.xs },
  shape: { flexGrow: 1, paddingHorizontal: spacing.xs },
}));
