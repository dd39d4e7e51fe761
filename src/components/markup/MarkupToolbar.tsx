import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MarkupTool, StrokeShape } from '../../domain/strokes';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { ColorPicker } from './ColorPicker';

const SHAPES: { shape: StrokeShape; icon: IconName }[] = [
  { shape: 'pen', icon: 'brush-outline' },
  { shape: 'arrow', icon: 'arrow-forward' },
  { shape: 'circle', icon: 'ellipse-outline' },
];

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
            icon="arrow-undo"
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
              icon={icon}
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
  shape: { flexGrow: 1, paddingHorizontal: spacing.xs },
}));
