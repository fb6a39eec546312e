import { usePathname } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Chip } from '@/components/ui/chips';
import { spacing } from '@/libs/theme';
import type { Controls } from '@/services/types';

import { DevSheet } from './dev-sheet';

function DevMenu(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const top = useSafeAreaInsets().top + spacing.sm;
  return (
    <View style={[styles.button, { top }]}>
      <Chip label="Dev menu" onPress={() => setIsOpen(true)} />
      {isOpen && <DevSheet onClose={() => setIsOpen(false)} />}
    </View>
  );
}

/** Returns `controls` with the dev menu's button over the Settings tab. */
export function addDevMenu({ Tabs, ...controls }: Controls): Controls {
  function TabsWithDevMenu(): ReactElement {
    const isSettings = usePathname() === '/settings';
    return (
      <>
        <Tabs />
        {isSettings && <DevMenu />}
      </>
    );
  }
  return { ...controls, Tabs: TabsWithDevMenu };
}

const styles = StyleSheet.create({ button: { position: 'absolute', right: spacing.lg } });
