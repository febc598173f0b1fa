import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { shadows, sizes } from '@/constants/design-tokens';

import { Icon, type IconName } from '../ui/Icon';
import { InverseGradient } from '../ui/InverseGradient';
import { inverseTheme } from '../ui/themes';
import { ThemeScope } from '../ui/ThemeScope';
import { Touchable } from '../ui/Touchable';
import { useBottomInset } from '../ui/useBottomInset';
import { useKeyboardHeight } from '../ui/useKeyboardHeight';
import { useTheme } from '../ui/useTheme';
import { TabButton } from './TabButton';

export interface TabDefinition {
  label: string;
  icon: IconName;
  activeIcon: IconName;
  actionLabel: string;
  onAction: () => void;
}

interface FloatingTabBarProps extends BottomTabBarProps {
  /** Keyed by route name. */
  tabs: Record<string, TabDefinition>;
}

/** A screen hides the bar with the option `tabBarStyle: { display: 'none' }`. */
export function FloatingTabBar({ state, descriptors, navigation, tabs }: FloatingTabBarProps) {
  const { colors } = useTheme();
  const paddingBottom = useBottomInset();
  const isKeyboardOpen = useKeyboardHeight() > 0;

  const activeRoute = state.routes[state.index];
  const activeTab = activeRoute && tabs[activeRoute.name];
  const barStyle = activeRoute && descriptors[activeRoute.key]?.options.tabBarStyle;
  const isHidden = !!barStyle && 'display' in barStyle && barStyle.display === 'none';
  if (!activeTab || isHidden || isKeyboardOpen) return null;

  const selectRoute = ({ key, name }: { key: string; name: string }) => {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (key !== activeRoute.key && !event.defaultPrevented) navigation.navigate(name);
  };

  return (
    <View
      pointerEvents="box-none"
      className="absolute bottom-0 left-0 right-0 flex-row gap-2.5 px-page pt-6"
      style={{ paddingBottom }}
    >
      <LinearGradient
        pointerEvents="none"
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.7]}
        style={StyleSheet.absoluteFill}
      />
      <View className="flex-1 rounded-full bg-surface-inverse" style={styles.floating}>
        <View role="tablist" className="overflow-hidden rounded-full">
          <InverseGradient />
          <ThemeScope theme={inverseTheme} className="h-tab-bar flex-row items-center px-2">
            {state.routes.map((route) => {
              const tab = tabs[route.name];
              const isActive = route.key === activeRoute.key;
              return (
                tab && (
                  <TabButton
                    key={route.key}
                    label={tab.label}
                    icon={isActive ? tab.activeIcon : tab.icon}
                    isActive={isActive}
                    onPress={() => selectRoute(route)}
                  />
                )
              );
            })}
          </ThemeScope>
        </View>
      </View>
      <View style={[styles.floating, styles.action]}>
        <Touchable
          accessibilityLabel={activeTab.actionLabel}
          className="h-tab-bar w-tab-bar items-center justify-center rounded-full bg-accent"
          onPress={activeTab.onAction}
        >
          <Icon name="add" size={28} tone="onAccent" />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  floating: { boxShadow: shadows.floating },
  action: { borderRadius: sizes.tabBar / 2 },
});
