import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button';
import { useGuardedAction } from '../DoubleTapGuard';
import { useStepState } from './use-step-state';

export const PAGE_SIZE = 12;

/**
 * Limits `items` to a page, and gives the button that shows more. The first render has only
 * `firstRenderCount` of them, about as many as a phone shows without scrolling.
 */
export function usePagedItems<Item>(
  items: Item[],
  firstRenderCount: number,
  firstPageSize = PAGE_SIZE,
) {
  const { t } = useTranslation();
  const [extraCount, setExtraCount] = useStepState(0);
  const visibleCount = firstPageSize + extraCount;
  const renderLimit = useDeferredValue(PAGE_SIZE + extraCount, firstRenderCount);
  const showMore = useGuardedAction(() => setExtraCount(extraCount + 4 * PAGE_SIZE));
  return {
    visibleItems: items.slice(0, Math.min(visibleCount, renderLimit)),
    moreButton: items.length > visibleCount && (
      <Button icon={ChevronDown} label={t('entry.more')} onPress={showMore} />
    ),
    showFirstPage: () => setExtraCount(0),
  };
}
