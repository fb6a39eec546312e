import Ionicons from '@expo/vector-icons/Ionicons';
import { NativeTabs } from 'expo-router/native-tabs';
import type { ReactElement } from 'react';

import { useColors } from '@/libs/theme';

export const TABS = [
  { name: 'index', label: 'Home', sf: { default: 'house', selected: 'house.fill' }, icon: 'home' },
  {
    name: 'bills',
    label: 'Bills',
    sf: { default: 'doc.text', selected: 'doc.text.fill' },
    icon: 'receipt',
  },
  {
    name: 'saved',
    label: 'Saved',
    sf: { default: 'bookmark', selected: 'bookmark.fill' },
    icon: 'bookmark',
  },
  {
    name: 'settings',
    label: 'Settings',
    sf: { default: 'gearshape', selected: 'gearshape.fill' },
    icon: 'settings',
  },
] as const;

export function Tabs(): ReactElement {
  const colors = useColors();
  return (
    <NativeTabs
      tintColor={colors.primary}
      indicatorColor={colors.primaryTint}
      backgroundColor={colors.surface}
      labelVisibilityMode="labeled"
      // iOS does not track a list below a title, and would keep the bar transparent over its rows.
      disableTransparentOnScrollEdge
    >
      {TABS.map(({ name, label, sf, icon }) => (
        <NativeTabs.Trigger key={name} name={name}>
          <NativeTabs.Trigger.Label>{label}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Icon
            sf={sf}
            src={<NativeTabs.Trigger.VectorIcon family={Ionicons} name={icon} />}
          />
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
