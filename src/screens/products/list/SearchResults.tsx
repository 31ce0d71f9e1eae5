import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { useProducts } from '@/api/products';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Skeleton } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { formatList } from '@/formatting/lists';
import { spacing } from '@/theme';
import { ProductGrid, SkeletonCardPair } from '../cards/ProductGrid';
import { FirstAnalysisHint } from './FirstAnalysisHint';
import { useNextPage } from './useNextPage';

interface QueryProps {
  query: ReturnType<typeof useProducts>;
}

function NextPageStatus({ query }: QueryProps) {
  const { t } = useTranslation();
  if (!query.data || !query.hasNextPage) return null;
  if (query.isError && !query.isFetching) {
    return (
      <Column gap="sm">
        <ErrorNotice error={query.error} />
        <Button
          variant="secondary"
          isCompact
          label={t('common.retry')}
          onPress={query.fetchNextPage}
        />
      </Column>
    );
  }
  return (
    <Skeleton>
      <SkeletonCardPair />
    </Skeleton>
  );
}

function CorrectionNotice({ query }: QueryProps) {
  const { t } = useTranslation();
  if (!query.data?.searchedText) return null;
  const { searchedText, ignoredWords } = query.data;
  const words = formatList(
    t,
    ignoredWords.map((word) => `“${word}”`),
  );
  const sentences = [
    ignoredWords.length > 0 && t('products.searchNotice.ignored', { words }),
    t('products.searchNotice.searched', { text: searchedText }),
  ];
  return (
    <Notice
      tone="neutral"
      icon={MagnifyingGlassIcon}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}

interface SearchResultsProps extends QueryProps {
  isForMySkin: boolean;
  onClear: () => void;
}

/** The results of one search. Give each search its own `key`. */
export function SearchResults({ query, isForMySkin, onClear }: SearchResultsProps) {
  const { t } = useTranslation();
  const requestNextPage = useNextPage(query);
  return (
    <ProductGrid
      query={query}
      onEndReached={requestNextPage}
      footer={<NextPageStatus query={query} />}
      header={
        <Column gap="sm" style={styles.notices}>
          {query.data && <OfflineBanner />}
          <CorrectionNotice query={query} />
          {isForMySkin && Boolean(query.data?.totalCount) && <FirstAnalysisHint />}
        </Column>
      }
      emptyState={
        <EmptyState
          isCompact
          subject="search"
          title={t('products.noResults.title')}
          message={t('products.noResults.message')}
        >
          <Button label={t('products.noResults.action')} onPress={onClear} />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({ notices: { paddingBottom: spacing.xs } });
