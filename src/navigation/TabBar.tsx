import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Glyph, Label, Tappable } from '../components';
import {
  Droplet,
  HandHeart,
  LayoutDashboard,
  ReceiptText,
  User,
} from '../components/icons';
import { useLocale } from '../i18n';
import { TOUCH_TARGET, colors, space } from '../theme';
import type { TabName } from './routes';
import { flowScreens } from './screens';

const icons = {
  cases: HandHeart,
  blood: Droplet,
  donations: ReceiptText,
  account: User,
  manage: LayoutDashboard,
};

/** Each tab is as wide as its label needs, so that five fit a narrow phone in any language. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useLocale();
  const aboveHomeBar = {
    paddingBottom: insets.bottom,
    backgroundColor: colors.white,
  };
  if (
    (getFocusedRouteNameFromRoute(state.routes[state.index]) ?? '') in
    flowScreens
  ) {
    return <View style={aboveHomeBar} />;
  }

  return (
    <View role="tablist" style={[styles.bar, aboveHomeBar]}>
      {state.routes.map((route, at) => {
        const name = route.name as TabName;
        const active = at === state.index;
        const color = active ? colors.brand : colors.muted;
        const open = () => {
          navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          navigation.navigate(name);
        };
        return (
          <Tappable
            key={route.key}
            role="tab"
            aria-selected={active}
            onPress={open}
            style={styles.tab}
          >
            <View style={[styles.pill, active && styles.activePill]}>
              <Glyph icon={icons[name]} color={color} size={22} />
            </View>
            <Label variant="tag" color={color} maxFontSizeMultiplier={1}>
              {t(`tabs.${name}`)}
            </Label>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.rule },
  tab: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  pill: {
    paddingHorizontal: space.md,
    paddingVertical: 3,
    borderRadius: 14,
    backgroundColor: colors.white,
  },
  activePill: { backgroundColor: colors.brandTint },
});
