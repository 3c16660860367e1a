import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import {
  IsActiveContext,
  LineSubjectContext,
  StepContext,
  type StepCommands,
  type StepSettings,
  type StepStatus,
} from '../step-context';
import { StepView } from '../steps/StepView';
import type { Page } from './use-page-builder';

interface PageContentProps extends StepSettings, StepStatus, Pick<Page, 'visitKey' | 'content'> {
  /** Returns undefined unless `visitKey` is the active page's, so that a late event changes nothing. */
  getCommands: (visitKey: string) => StepCommands | undefined;
}

interface StepPageProps extends PageContentProps, Pick<Page, 'lineSubject'> {
  isActive: boolean;
}

/** While it is not active, a page is laid out, but cannot be seen, touched, focused or read out. */
export const StepPage = memo(function StepPage({
  isActive,
  lineSubject,
  errorMessage,
  successMessage,
  isSaving = false,
  ...props
}: StepPageProps) {
  return (
    <View
      testID="step-page"
      collapsable={false}
      style={StyleSheet.absoluteFill}
      {...(!isActive && HIDDEN_PROPS)}
    >
      <IsActiveContext value={isActive}>
        <LineSubjectContext value={lineSubject}>
          <PageContent
            {...props}
            errorMessage={errorMessage}
            successMessage={successMessage}
            isSaving={isSaving}
          />
        </LineSubjectContext>
      </IsActiveContext>
    </View>
  );
}, isEqual);

const PageContent = memo(function PageContent({
  content,
  getCommands,
  ...values
}: PageContentProps) {
  const { visitKey } = values;
  const commands: StepCommands = {
    changeDraft: (update) => getCommands(visitKey)?.changeDraft(update),
    goNext: (update) => getCommands(visitKey)?.goNext(update),
    goBack: () => getCommands(visitKey)?.goBack(),
    openStep: (step) => getCommands(visitKey)?.openStep(step),
    requestSave: (action) => getCommands(visitKey)?.requestSave(action),
  };
  return (
    <StepContext value={{ ...values, ...commands }}>
      <StepView content={content} />
    </StepContext>
  );
}, isEqual);

/** Only the browser has this style, and there only it keeps the Tab key out of a page. */
const CSS_INVISIBLE = { visibility: 'hidden' };

const styles = StyleSheet.create({
  invisible: { ...StyleSheet.absoluteFill, ...CSS_INVISIBLE },
  transparent: { ...StyleSheet.absoluteFill, opacity: 0, pointerEvents: 'none' },
});

const HIDDEN_PROPS = Platform.select<ViewProps>({
  web: { style: styles.invisible },
  default: { style: styles.transparent, 'aria-hidden': true },
});
