import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { Icon } from 'phosphor-react-native';
import { ChartLineUpIcon } from 'phosphor-react-native/src/icons/ChartLineUp';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import { ShoppingBagIcon } from 'phosphor-react-native/src/icons/ShoppingBag';
import { StethoscopeIcon } from 'phosphor-react-native/src/icons/Stethoscope';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '@/adapters/adapters';
import { TAB_LIST_PROPS, TAB_ROLE } from '@/components/ui/tabRoles';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useBottomMargin } from '@/hooks/useBottomInset';
import { colors, pageFade, radii, shadows, sizes, spacing } from '@/theme';
import type { TabRoutes } from './types';

const TAB_ICONS: Record<keyof TabRoutes, Icon> = {
  Home: HouseIcon,
  Routine: ListChecksIcon,
  Products: ShoppingBagIcon,
  Professionals: StethoscopeIcon,
  Progress: ChartLineUpIcon,
};

export function PillTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const bottom = useBottomMargin();

  return (
    <>
      <LinearGradient colors={pageFade} style={[styles.fade, { height: bottom + sizes.tabBar }]} />
      <View {...TAB_LIST_PROPS} style={[styles.bar, { bottom }]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const TabIcon = TAB_ICONS[name];
          const isActive = index === state.index;
          const color = isActive ? 'text' : 'textSecondary';
          const openTab = () => {
            haptics.play('selection');
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(name);
          };
          return (
            <Touchable
              key={route.key}
              role={TAB_ROLE}
              aria-selected={isActive}
              onPress={openTab}
              style={styles.tab}
            >
              <TabIcon size={22} weight={isActive ? 'fill' : 'regular'} color={colors[color]} />
              <Text
                variant="tab"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
              >
                {t(`common.tabs.${name}`)}
              </Text>
              <View style={[styles.dot, isActive && styles.activeDot]} />
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    height: sizes.tabBar,
    paddingHorizontal: spacing.xs,
    flexDirection: 'row',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  tab: { flex: 1, paddingTop: spacing.xs, alignItems: 'center', justifyContent: 'center', gap: 2 },
  dot: { width: 4, height: 4, borderRadius: radii.pill },
  activeDot: { backgroundColor: colors.accentGraphic },
});
