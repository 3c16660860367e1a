import type { FallbackProps } from 'react-error-boundary';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { Logo } from '../pictures/Logo';
import { ErrorState } from '../ui/QueryState';
import { colours, spacing } from '../ui/theme';

const LOGO_SIZE = 128;

export function LaunchScreen() {
  return (
    <View style={styles.launch}>
      <Logo size={LOGO_SIZE} />
    </View>
  );
}

/** Shown when the store cannot be opened or a screen throws. Neither changes stored data. */
export function FailureScreen({ error, resetErrorBoundary }: FallbackProps) {
  return (
    <ScrollView role="main" style={styles.failure} contentContainerStyle={styles.failureContent}>
      <StatusBar barStyle="dark-content" />
      <ErrorState error={error} onRetry={resetErrorBoundary} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  launch: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colours.sea },
  failure: { backgroundColor: colours.sand },
  failureContent: { flexGrow: 1, paddingVertical: spacing.xxl },
});
