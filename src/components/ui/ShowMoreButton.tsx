import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { Column } from './Stack';

interface NextPageQuery {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  error: unknown;
  fetchNextPage: () => unknown;
}

/** Loads the next page of `query`. Renders nothing on the last page. */
export function ShowMoreButton({ query }: { query: NextPageQuery }) {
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
