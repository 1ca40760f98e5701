// The root: waits for the typefaces, the theme and the stored session, then shows the screens.
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { PromptHost } from '@/components/kit';
import { GestureRoot } from '@/navigation/GestureRoot';
import { RootStack } from '@/navigation/RootStack';
import { useLaunch } from '@/navigation/useLaunch';
import { useColors } from '@/theme';
import { applyScheme } from '@/theme/applyScheme';

export function App() {
  const colors = useColors();
  const stage = useLaunch();
  useEffect(() => applyScheme(colors), [colors]);

  return (
    <GestureRoot role="main" style={[styles.root, { backgroundColor: colors.page }]}>
      <SafeAreaProvider>
        <StatusBar style={colors.scheme === 'dark' ? 'light' : 'dark'} />
        {stage === 'starting' ? null : <RootStack stage={stage} />}
        <PromptHost />
      </SafeAreaProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
