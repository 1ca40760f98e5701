// The translucent bar of the five tabs. Pages scroll under it.
import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { CountDot, Tap, Txt } from '@/components/kit';
import { COLUMN_WIDTH, RADIUS, SPACE, useColors } from '@/theme';

export function GlassTabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const colors = useColors();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <BlurView
      tint={colors.scheme}
      intensity={60}
      style={styles.bar}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      <View
        style={[
          styles.glass,
          {
            backgroundColor: colors.glass,
            borderTopColor: colors.hairline,
            paddingBottom: insets.bottom,
          },
        ]}
      >
        <View role="tablist" style={styles.tabs}>
          {state.routes.map((route, index) => {
            const focused = index === state.index;
            const tone = focused ? 'coral' : 'secondary';
            const options = descriptors[route.key]?.options;
            const count = Number(options?.tabBarBadge ?? 0);
            const open = () => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name);
            };
            return (
              <Tap
                key={route.key}
                role="tab"
                aria-selected={focused}
                label={count ? `${route.name}, ${count} in the cart` : route.name}
                onPress={open}
                style={styles.tab}
              >
                <View>
                  {options?.tabBarIcon?.({ focused, color: colors[tone], size: 23 })}
                  {count ? <CountDot count={count} style={styles.count} /> : null}
                </View>
                <Txt variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                  {route.name}
                </Txt>
              </Tap>
            );
          })}
        </View>
      </View>
    </BlurView>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  glass: { borderTopWidth: 1, alignItems: 'center' },
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    paddingHorizontal: SPACE.xs,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: 9,
    paddingBottom: 7,
    borderRadius: RADIUS.control,
  },
  count: { top: -5, right: -12 },
});
