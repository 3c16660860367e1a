import { flushSync } from 'react-dom';
import type { FileService } from '../../services';

/** page.css prints this element alone. */
const PRINT_COPY_ID = 'print-copy';

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** The view is copied out of its scroll container, which would clip it to one page. */
function copyViewForPrint(viewId: string): void {
  const view = document.getElementById(viewId);
  if (!view) throw new Error(`No view has the id "${viewId}".`);
  document.getElementById(PRINT_COPY_ID)?.remove();
  const copy = document.createElement('div');
  copy.id = PRINT_COPY_ID;
  copy.append(view.cloneNode(true));
  document.body.append(copy);
  // Mobile browsers fire "afterprint" before they render, so the copy stays until the next tap.
  addEventListener('pointerdown', () => copy.remove(), { once: true });
}

export const BROWSER_FILES: FileService = {
  async pickFile(maxBytes) {
    const file = await chooseFile();
    if (!file) return undefined;
    if (file.size > maxBytes) return 'too_large';
    return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },

  async downloadUrl(url) {
    const link = document.createElement('a');
    link.href = url;
    link.download = '';
    link.click();
  },

  printView(viewId) {
    copyViewForPrint(viewId);
    print();
  },

  setPrintableView(viewId, setIsPrinting) {
    function preparePrint() {
      flushSync(() => setIsPrinting?.(true));
      copyViewForPrint(viewId);
      // At once, because a view that stays in its printed form for a frame prints itself.
      flushSync(() => setIsPrinting?.(false));
    }
    addEventListener('beforeprint', preparePrint);
    return () => removeEventListener('beforeprint', preparePrint);
  },

  async shareText(text) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  },
};
