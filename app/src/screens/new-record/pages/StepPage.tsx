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

export type PagePhase = 'predicted' | 'active' | 'past';

interface PageContentProps extends StepSettings, StepStatus, Pick<Page, 'visitKey' | 'content'> {
  /** Returns undefined unless `visitKey` is the active page's, so that a late event changes nothing. */
  getCommands: (visitKey: string) => StepCommands | undefined;
}

interface StepPageProps extends PageContentProps, Pick<Page, 'lineSubject'> {
  phase: PagePhase;
}

/** Only an active page can be seen, touched, focused or read out. A predicted one is laid out. */
export const StepPage = memo(function StepPage({
  phase,
  lineSubject,
  errorMessage,
  successMessage,
  isSaving = false,
  ...props
}: StepPageProps) {
  return (
    <View testID="step-page" collapsable={false} {...PROPS_BY_PHASE[phase]}>
      <IsActiveContext value={phase === 'active'}>
        <LineSubjectContext value={lineSubject}>
          {/* The status is spelled out so that an absent one equals an empty one. */}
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
  collapsed: { display: 'none' },
  transparent: { ...StyleSheet.absoluteFill, opacity: 0, pointerEvents: 'none' },
});

const TRANSPARENT_PROPS: ViewProps = { style: styles.transparent, 'aria-hidden': true };

const PROPS_BY_PHASE: Record<PagePhase, ViewProps> = {
  predicted: Platform.OS === 'web' ? { style: styles.invisible } : TRANSPARENT_PROPS,
  active: { style: StyleSheet.absoluteFill },
  // In a browser `visibility` would restyle every descendant during the tap.
  past: Platform.OS === 'web' ? { style: styles.collapsed } : TRANSPARENT_PROPS,
};
