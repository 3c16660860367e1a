/** Codes reach the Cards screen through memory, since route params would put them in the browser's history. */
import type { MemberWithCard } from '@catch/domain/api/members';
import { isLanguage } from '@catch/domain/languages';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { loadLanguage } from '../../i18n/create-i18n';

const QUERY_KEY = ['issuedCards'];

/** Undefined after a reload. */
export function useIssuedCards(): MemberWithCard[] | undefined {
  return useQuery<MemberWithCard[]>({ queryKey: QUERY_KEY, queryFn: skipToken }).data;
}

export function useStoreIssuedCards() {
  const { i18n } = useTranslation();
  const queryClient = useQueryClient();
  return async function storeIssuedCards(cards: MemberWithCard[]): Promise<void> {
    const languages = new Set(cards.map(({ language }) => language).filter(isLanguage));
    // A card whose language fails to load is drawn in English.
    await Promise.allSettled([...languages].map((language) => loadLanguage(i18n, language)));
    queryClient.setQueryData(QUERY_KEY, cards);
  };
}
