import type { Draft } from '@catch/client/entry/draft';
import { predictDrafts } from '@catch/client/entry/predict-drafts';
import isEqual from 'fast-deep-equal';
import { startTransition, useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import type { StepCommands, StepSettings, StepStatus } from '../step-context';
import { StepPage, type PagePhase } from './StepPage';
import { getStepKey, usePageBuilder, type Page } from './use-page-builder';

/** Enough for the species grid, the questions of a line and the page after the catch. */
const MAX_CACHED_PAGE_COUNT = 6;

interface StepPagesProps {
  draft: Draft;
  settings: StepSettings;
  status: StepStatus;
  commands: StepCommands;
}

/**
 * Shows the page of the draft's step. The pages that probably come next are rendered hidden while
 * the monitor reads this one, and recent ones stay mounted, so that most taps only reveal a page.
 */
export function StepPages({ draft, settings, status, commands }: StepPagesProps) {
  const buildPage = usePageBuilder(settings.form);
  const visitIndex = useVisitIndex(getStepKey(draft));
  const activePage = buildPage(draft, visitIndex);
  /** Most recently used first. */
  const [cachedPages, setCachedPages] = useState([activePage]);
  const getCommands = useLatestCallback((visitKey: string) =>
    visitKey === activePage.visitKey ? commands : undefined,
  );

  const cacheNextPage = useEffectEvent(() => {
    const isCached = (page: Page) => cachedPages.some((cachedPage) => isEqual(cachedPage, page));
    const predictedPages = predictDrafts(settings.form, draft).map((nextDraft) =>
      buildPage(nextDraft, visitIndex + 1),
    );
    const nextPage = dropRepeatedKeys([activePage, ...predictedPages]).find(
      (page) => page !== activePage && !isCached(page),
    );
    if (!nextPage && isCached(activePage)) return;
    const pages = dropRepeatedKeys([nextPage ?? activePage, activePage, ...cachedPages]);
    // A tap interrupts a transition.
    startTransition(() => setCachedPages(pages.slice(0, MAX_CACHED_PAGE_COUNT)));
  });
  useEffect(() => {
    // After a tap, effects run before the frame is drawn.
    const timer = setTimeout(() => cacheNextPage(), 0);
    return () => clearTimeout(timer);
  }, [draft, cachedPages]);

  // A hidden page's text field would keep the focus and the keyboard.
  useLayoutEffect(() => () => Keyboard.dismiss(), [activePage.visitKey]);

  // Sorted, because a view that moves among its siblings is laid out again.
  const pages = dropRepeatedKeys([activePage, ...cachedPages]).sort((left, right) =>
    left.key < right.key ? -1 : 1,
  );
  return (
    <View style={styles.container}>
      {pages.map((page) => (
        <StepPage
          key={page.key}
          phase={getPhase(page, activePage)}
          visitKey={page.visitKey}
          content={page.content}
          lineSubject={page.lineSubject}
          {...settings}
          {...(page === activePage && status)}
          getCommands={getCommands}
        />
      ))}
    </View>
  );
}

/** Counts the changes of `stepKey`. */
function useVisitIndex(stepKey: string): number {
  const [visit, setVisit] = useState({ stepKey, index: 0 });
  if (visit.stepKey !== stepKey) setVisit({ stepKey, index: visit.index + 1 });
  return visit.index;
}

function getPhase(page: Page, activePage: Page): PagePhase {
  if (page === activePage) return 'active';
  return page.visitIndex > activePage.visitIndex ? 'predicted' : 'past';
}

/** Keeps the first page with each key. */
function dropRepeatedKeys(pages: Page[]): Page[] {
  return pages.filter((page, index) => pages.findIndex(({ key }) => key === page.key) === index);
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
