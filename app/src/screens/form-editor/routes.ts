import type { RouteTable } from '../../navigation/route-definition';

export type FormEditorParams = {
  FormEditor: undefined;
};

export const FORM_EDITOR_ROUTES: RouteTable<FormEditorParams> = {};
