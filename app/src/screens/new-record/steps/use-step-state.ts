import { useState } from 'react';
import { useStep } from '../step-context';

/** Like `useState`, but each step starts again from its own `initialValue`. */
export function useStepState<Value>(initialValue: Value) {
  const { stepKey } = useStep();
  const [state, setState] = useState({ stepKey, value: initialValue });
  const setValue = (value: Value) => setState({ stepKey, value });
  if (state.stepKey !== stepKey) setValue(initialValue);
  return [state.value, setValue] as const;
}
