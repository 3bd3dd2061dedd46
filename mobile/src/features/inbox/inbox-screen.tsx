import type { Notice } from '@fuel-card/server/features/inbox/contract';
import { useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useEffect, type ReactElement } from 'react';
import { useHolder } from '../../platform/holder.ts';
import { useSessionState } from '../../platform/services.tsx';
import { usePagedQuery } from '../../platform/use-paged-query.ts';
import { PagedList } from '../../ui/paged-list.tsx';
import { Screen } from '../../ui/screen.tsx';
import { MessageState } from '../../ui/states.tsx';
import { HOME_QUERY_KEY } from '../../wallet/home-query.ts';
import { StaleDataBanner } from '../../wallet/stale-data-banner.tsx';
import { NoticeRow } from './notice-row.tsx';
import { useStrings } from './strings.ts';

/** Marks the notices as read once they are on screen. Their rows say "New" until the next fetch. */
function useMarkAsRead(notices: Notice[] | undefined): void {
  const { api, queryClient } = useHolder();
  const isFocused = useIsFocused();
  const isVisible = useSessionState().status === 'unlocked' && isFocused;
  const newestUnreadId = notices?.find(({ isRead }) => !isRead)?.id;
  const { mutate: markAsRead } = useMutation({
    mutationFn: (id: string) => api.request('POST /notices/:id/read', { params: { id } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: HOME_QUERY_KEY }),
  });

  useEffect(() => {
    if (isVisible && newestUnreadId) markAsRead(newestUnreadId);
  }, [isVisible, newestUnreadId, markAsRead]);
}

export function InboxScreen(): ReactElement {
  const t = useStrings();
  const { api } = useHolder();
  const notices = usePagedQuery({
    queryKey: ['notices'],
    fetchPage: (cursor) => api.request('GET /notices', { query: { cursor } }),
  });
  useMarkAsRead(notices.query.data);

  return (
    <Screen title={t('title')} isScrollable={false}>
      <PagedList
        {...notices}
        banner={<StaleDataBanner query={notices.query} />}
        emptyState={<MessageState icon={Bell} title={t('empty')} message={t('emptyAdvice')} />}
        renderItem={({ item }) => <NoticeRow notice={item} />}
      />
    </Screen>
  );
}
