import { useState } from 'react';
import { useStep } from '../step-context';

/** Like `useState`, but a page that is used again for another step, or visit, starts again. */
export function useStepState<Value>(initialValue: Value) {
  const { visitKey } = useStep();
  const [state, setState] = useState({ visitKey, value: initialValue });
  const setValue = (value: Value) => setState({ visitKey, value });
  if (state.visitKey !== visitKey) setValue(initialValue);
  return [state.value, setValue] as const;
}
