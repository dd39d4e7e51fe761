import { useTranslation } from 'react-i18next';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing, targetSizes } from '../../theme/tokens';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { Icon } from './Icon';
import type { PressHandler } from './Touchable';
import { Touchable } from './Touchable';
import { UserText } from './UserText';

interface ChipProps {
  label: string;
  /** Given: the chip is one of several choices. Omitted: it is a button. */
  selected?: boolean;
  count?: number;
  icon?: IconName;
  /** An applied filter, which `onPress` removes. */
  removable?: boolean;
  onPress: PressHandler;
}

export function Chip({
  label,
  selected,
  count,
  icon,
  removable = false,
  onPress,
}: ChipProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isChoice = selected !== undefined && !removable;
  const isFilled = selected || removable;
  const tone = isFilled ? 'onFill' : 'default';
  const name = count === undefined ? label : `${label} ${count}`;

  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={isChoice ? selected : undefined}
      aria-label={removable ? t('ui.removeFilter', { label }) : name}
      repeatable={isChoice}
      onPress={onPress}
      style={[styles.chip, isFilled && styles.filled]}
    >
      {icon && <Icon name={icon} size="sm" tone={tone} />}
      <UserText variant="label" weight="medium" tone={tone} numberOfLines={1}>
        {label}
      </UserText>
      {count !== undefined && (
        <AppText variant="detail" tone={isFilled ? 'onFill' : 'muted'}>
          {count}
        </AppText>
      )}
      {removable && <Icon name="close" size="sm" tone={tone} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: targetSizes.large,
    maxWidth: 260,
    minHeight: targetSizes.min,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceAlt,
  },
  filled: {
    backgroundColor: tones.primary.fill,
    borderColor: tones.primary.fill,
  },
}));
