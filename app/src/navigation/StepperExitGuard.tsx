import { useNavigationState } from '@react-navigation/native';
import { useState } from 'react';
import { TapShield } from '../ui/TapShield';

/**
 * Blocks taps on the tabs until shortly after New record has closed, so that the second tap of a
 * double tap on Save, Park or Discard cannot press the control beneath it.
 */
export function StepperExitGuard() {
  const isStepperOpen = useNavigationState(
    (state) => state.routes[state.index]?.name === 'NewRecord',
  );
  const [wasStepperOpen, setWasStepperOpen] = useState(false);
  if (isStepperOpen && !wasStepperOpen) setWasStepperOpen(true);

  return wasStepperOpen && !isStepperOpen ? <TapShield /> : null;
}
