import { useDeferredValue, type ReactNode } from 'react';
import { EditorContext, useEditor } from './editor-context';

/** Lets memoised `children` redraw after a keystroke has been painted, so typing stays quick. */
export function DeferredEditor({ children }: { children: ReactNode }) {
  return <EditorContext value={useDeferredValue(useEditor())}>{children}</EditorContext>;
}
