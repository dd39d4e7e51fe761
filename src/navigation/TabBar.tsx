import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/ui/AppText';
import { Icon } from '../components/ui/Icon';
import { Touchable } from '../components/ui/Touchable';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacing, targetSizes } from '../theme/tokens';

const TABS = [
  { name: 'Projects', labelKey: 'common.tabs.projects', icon: 'briefcase' },
  { name: 'People', labelKey: 'common.tabs.people', icon: 'people' },
  { name: 'Settings', labelKey: 'common.tabs.settings', icon: 'settings' },
] as const;

/** The library's bar has a fixed height, which clips this font and large text. */
function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, labelKey, icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const tone = isSelected ? 'primary' : 'muted';
        return (
          <Touchable
            key={name}
            repeatable
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon
              name={isSelected ? icon : `${icon}-outline`}
              size="lg"
              tone={tone}
            />
            <AppText
              variant="caption"
              weight={isSelected ? 'semibold' : 'medium'}
              tone={tone}
            >
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

export function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tab: {
    flex: 1,
    minHeight: targetSizes.large,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
}));
