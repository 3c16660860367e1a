import type { Language } from '@catch/domain/languages';
import { lazy } from 'react';
import type { RouteTable } from '../../navigation/route-definition';

export type FormEditorParams = {
  /** `question` is the key of the question that a wide layout shows beside the list. */
  FormEditor: { question?: string } | undefined;
  FormQuestion: { question: string };
  FormPreview: { language: Language };
  FormPublish: undefined;
  FormImport: undefined;
};

const Editor = lazy(async () => ({
  default: (await import('./FormEditorScreen')).FormEditorScreen,
}));
const Question = lazy(async () => ({
  default: (await import('./question/QuestionScreen')).QuestionScreen,
}));
const Preview = lazy(async () => ({ default: (await import('./PreviewScreen')).PreviewScreen }));
const Publish = lazy(async () => ({
  default: (await import('./publish/PublishScreen')).PublishScreen,
}));
const Import = lazy(async () => ({
  default: (await import('./import/FormImportScreen')).FormImportScreen,
}));

export const FORM_EDITOR_ROUTES: RouteTable<FormEditorParams> = {
  FormEditor: { path: 'form', access: 'admin', component: Editor },
  // The key is in the query, because a path that ends in "a.b" would be served as a file.
  FormQuestion: { path: 'form/edit', access: 'admin', component: Question },
  FormPreview: { path: 'form/preview', access: 'admin', component: Preview },
  FormPublish: { path: 'form/publish', access: 'admin', component: Publish },
  FormImport: { path: 'form/import', access: 'admin', component: Import },
};
