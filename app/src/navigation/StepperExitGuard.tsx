import { useNavigationState } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_TIMEOUT_MS } from '../screens/new-record/DoubleTapGuard';

/**
 * Blocks taps on the tabs until shortly after New record has closed, so that the second tap of a
 * double tap on Save, Park or Discard cannot press the control beneath it.
 */
export function StepperExitGuard() {
  const isStepperOpen = useNavigationState(
    (state) => state.routes[state.index]?.name === 'NewRecord',
  );
  const [isBlocking, setIsBlocking] = useState(false);
  if (isStepperOpen && !isBlocking) setIsBlocking(true);

  useEffect(() => {
    if (isStepperOpen) return undefined;
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isStepperOpen]);

  return isBlocking ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
