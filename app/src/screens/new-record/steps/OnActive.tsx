import { use, useEffectEvent, useLayoutEffect } from 'react';
import { IsActiveContext, useStep } from '../step-context';

/**
 * Calls `action` whenever its step comes into view. It is a component and not a hook, so that
 * revealing a page renders nothing else of it.
 */
export function OnActive({ action }: { action: () => void }) {
  const isActive = use(IsActiveContext);
  const { visitKey } = useStep();
  const runAction = useEffectEvent(action);
  useLayoutEffect(() => {
    if (isActive) runAction();
  }, [isActive, visitKey]);
  return null;
}
