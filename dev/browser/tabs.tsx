import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TABS } from '@/components/app/tabs';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radius, spacing, useColors } from '@/libs/theme';

type TabBarProps = { selectedName: string | undefined; onSelect: (name: string) => void };

function TabBar({ selectedName, onSelect }: TabBarProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.frame, { backgroundColor: colors.background }]}>
      <View role="tablist" style={[styles.bar, { backgroundColor: colors.surface }]}>
        {TABS.map(({ name, label, icon }) => {
          const isSelected = name === selectedName;
          const color = isSelected ? 'primary' : 'secondaryText';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              style={[styles.tab, isSelected && { backgroundColor: colors.primaryTint }]}
              onPress={() => onSelect(name)}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
              <Text variant="badge" color={color} numberOfLines={1}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

/** Stands in for the native tab bar, which a browser draws without icons over the content. */
export function BrowserTabs(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigateToTab }) => (
        <TabBar
          selectedName={state.routes[state.index]?.name}
          onSelect={(name) =>
            navigateToTab(state.routes.find((route) => route.name === name)?.key ?? name)
          }
        />
      )}
    >
      {TABS.map(({ name, label }) => (
        <Tabs.Screen key={name} name={name} options={{ title: label }} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  frame: { padding: spacing.lg, paddingTop: spacing.xs },
  bar: { flexDirection: 'row', padding: spacing.xs, borderRadius: radius.pill },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
});
