import { useTranslation } from 'react-i18next';
import type { PagedQuery } from '@/api/pagedQuery';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { Column } from './Stack';

/** Loads the next page of `query`. Renders nothing on the last page. */
export function ShowMoreButton<Item>({ query }: { query: PagedQuery<Item> }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Column gap="sm">
      <ErrorNotice error={query.isFetchNextPageError ? query.error : null} />
      <Button
        variant="secondary"
        isCompact
        label={t('common.showMore')}
        isLoading={query.isFetchingNextPage}
        onPress={query.fetchNextPage}
      />
    </Column>
  );
}
