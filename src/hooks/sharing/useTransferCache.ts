import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { APP_ICON_QUERY_KEY } from '../apps/useAppIconUri';
import { useRequestConfirmation, useShowToast } from '../ui/useOverlays';
import { useTransferContext } from './useTransferContext';

const CACHE_SIZE_QUERY_KEY = ['transferCache', 'size'];

/** Deletes expired cache copies on mount and on every return to the foreground. */
export function useCacheExpiry(): void {
  const { transferCache } = useTransferContext();
  useQuery({
    queryKey: ['transferCache', 'expiry'],
    async queryFn({ client }) {
      await transferCache.deleteExpired();
      await client.invalidateQueries({ queryKey: CACHE_SIZE_QUERY_KEY });
      return null;
    },
  });
}

export function useCacheSize() {
  const { transferCache } = useTransferContext();
  return useQuery({ queryKey: CACHE_SIZE_QUERY_KEY, queryFn: transferCache.measureCache });
}

/** Returns a function that clears the cache. It asks first when another app may be reading it. */
export function useClearCache(): () => Promise<void> {
  const { t } = useTranslation();
  const { transferCache } = useTransferContext();
  const queryClient = useQueryClient();
  const requestConfirmation = useRequestConfirmation();
  const showToast = useShowToast();
  const hasSharedCopies = Boolean(useCacheSize().data?.retainedBytes);

  const { mutate: clearCache } = useMutation({
    mutationFn: transferCache.clearCache,
    onSuccess: ({ hasSkippedFiles }) =>
      showToast({
        message: t(hasSkippedFiles ? 'sharing.cache.partlyCleared' : 'sharing.cache.cleared'),
      }),
    onError: () => showToast({ kind: 'error', message: t('sharing.cache.failed') }),
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: CACHE_SIZE_QUERY_KEY });
      void queryClient.resetQueries({ queryKey: [APP_ICON_QUERY_KEY] });
    },
  });

  return async () => {
    const confirmation = {
      title: t('sharing.cache.confirmTitle'),
      message: t('sharing.cache.confirmMessage'),
      confirmLabel: t('sharing.cache.confirm'),
    };
    if (!hasSharedCopies || (await requestConfirmation(confirmation))) {
      clearCache();
    }
  };
}
