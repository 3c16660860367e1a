import type { Mail } from '@catch/server/services';

export const PANEL_STATE_PATH = '/panel-state';

export interface PanelState {
  /** Values by label. */
  signIns: Record<string, string>;
  messages: Mail[];
}
