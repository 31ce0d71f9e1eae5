import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { type SearchFilters, type SearchOrigin, useProfessionalSearch } from '@/api/professionals';
import { Button } from '@/components/ui/Button';
import { CardsSkeleton } from '@/components/ui/CardsSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryView } from '@/components/ui/QueryView';
import { Screen, useScreenContentStyle } from '@/components/ui/Screen';
import { ShowMoreButton } from '@/components/ui/ShowMoreButton';
import { Column } from '@/components/ui/Stack';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { spacing } from '@/theme';
import { isNearby } from './nearby';
import { NobodyNearbyNotice } from './NobodyNearbyNotice';
import { ProfessionalCard } from './ProfessionalCard';
import { ResultsMap } from './ResultsMap';

export type SearchView = 'map' | 'list';

interface SearchResultsProps {
  header: ReactNode;
  view: SearchView;
  origin: SearchOrigin;
  filters: SearchFilters;
  onClearFilters: () => void;
}

function NoResults({
  filters,
  onClearFilters,
}: Pick<SearchResultsProps, 'filters' | 'onClearFilters'>) {
  const { t } = useTranslation();
  const isFiltered = Object.values(filters).some(Boolean);
  return (
    <EmptyState
      icon={MagnifyingGlassIcon}
      title={t('booking.search.emptyTitle')}
      message={t(isFiltered ? 'booking.search.noMatchMessage' : 'booking.search.emptyMessage')}
    >
      {isFiltered && <Button label={t('booking.search.clearFilters')} onPress={onClearFilters} />}
    </EmptyState>
  );
}

function ResultsList({ query }: { query: ReturnType<typeof useProfessionalSearch> }) {
  const contentStyle = useScreenContentStyle();
  const refreshProps = usePullToRefresh(query.refetch);
  const isOnline = useIsOnline();
  const isAnyoneNearby = query.data?.some(isNearby);
  const notices = (
    <Column gap="md">
      <OfflineBanner />
      {!isAnyoneNearby && <NobodyNearbyNotice />}
    </Column>
  );
  return (
    <FlatList
      {...refreshProps}
      data={query.data}
      renderItem={({ item }) => <ProfessionalCard professional={item} />}
      initialNumToRender={5}
      windowSize={7}
      ListHeaderComponent={isOnline && isAnyoneNearby ? undefined : notices}
      ListFooterComponent={<ShowMoreButton query={query} />}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[contentStyle, styles.list]}
    />
  );
}

export function SearchResults({ header, view, origin, ...filterProps }: SearchResultsProps) {
  const search = { ...origin, ...filterProps.filters };
  const query = useProfessionalSearch(search);
  // A new key resets the map's region and the list's scroll offset.
  const searchKey = JSON.stringify(search);

  return (
    <Screen header={header} isScrollable={!query.data?.length} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<CardsSkeleton />}>
        {(professionals) => {
          if (professionals.length === 0) return <NoResults {...filterProps} />;
          if (view === 'list') return <ResultsList key={searchKey} query={query} />;
          return <ResultsMap key={searchKey} professionals={professionals} />;
        }}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.md } });
