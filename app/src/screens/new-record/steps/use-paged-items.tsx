import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button';
import { useGuardedAction } from '../DoubleTapGuard';

export const PAGE_SIZE = 12;

/**
 * Limits `items` to a page, and gives the button that shows more. The first render has only
 * `firstRenderCount` of them, about as many as a phone shows without scrolling.
 */
export function usePagedItems<Item>(items: Item[], firstRenderCount: number) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const showMore = useGuardedAction(() => setVisibleCount(visibleCount + 4 * PAGE_SIZE));
  return {
    visibleItems: items.slice(0, useDeferredValue(visibleCount, firstRenderCount)),
    moreButton: items.length > visibleCount && (
      <Button icon={ChevronDown} label={t('entry.more')} onPress={showMore} />
    ),
    showFirstPage: () => setVisibleCount(PAGE_SIZE),
  };
}
