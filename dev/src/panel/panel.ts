import { readConditions, writeConditions, type Conditions } from '../stand-ins/conditions';
import { PANEL_STATE_PATH, type PanelState } from './panel-state';

const POLL_INTERVAL_MS = 2000;

function createTextElement(tagName: string, textContent: string): HTMLElement {
  return Object.assign(document.createElement(tagName), { textContent });
}

function renderState({ signIns, messages }: PanelState): void {
  const signInElements = Object.entries(signIns).flatMap(([label, value]) => [
    createTextElement('dt', label),
    createTextElement('dd', value),
  ]);
  const mailElements = messages.map(({ to, subject, text }) =>
    createTextElement('pre', `To: ${to}\nSubject: ${subject}\n\n${text}`),
  );
  document.getElementById('sign-ins')?.replaceChildren(...signInElements);
  document.getElementById('mail')?.replaceChildren(...mailElements.toReversed());
}

let renderedJson = '';

/** Redraws only on a change, which would otherwise clear the text that the user is copying. */
async function refreshState(): Promise<void> {
  const json = await (await fetch(PANEL_STATE_PATH)).text();
  if (json !== renderedJson) renderState(JSON.parse(json));
  renderedJson = json;
}

for (const select of document.querySelectorAll('select')) {
  select.value = readConditions()[select.name as keyof Conditions];
  select.addEventListener('change', () =>
    writeConditions({ ...readConditions(), [select.name]: select.value }),
  );
}
setInterval(refreshState, POLL_INTERVAL_MS);
await refreshState();
