import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import type { MapRegion } from '@/adapters/map';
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
import { useRefreshOnReturn } from '@/hooks/useRefreshOnReturn';
import { spacing } from '@/theme';
import { toSearchArea } from './coordinates';
import { isNearby } from './nearby';
import { NobodyNearbyNotice } from './NobodyNearbyNotice';
import { ProfessionalCard } from './ProfessionalCard';
import { ResultsMap } from './ResultsMap';

export type SearchView = 'map' | 'list';

function NoResults({
  isFiltered,
  onClearFilters,
}: {
  isFiltered: boolean;
  onClearFilters: () => void;
}) {
  const { t } = useTranslation();
  return (
    <EmptyState
      subject="search"
      title={t('booking.search.emptyTitle')}
      message={t(isFiltered ? 'booking.search.noMatchMessage' : 'booking.search.emptyMessage')}
    >
      {isFiltered && <Button label={t('booking.search.clearFilters')} onPress={onClearFilters} />}
    </EmptyState>
  );
}

interface ResultsListProps {
  query: ReturnType<typeof useProfessionalSearch>;
  originCity: string | undefined;
  isNobodyNearby: boolean;
}

function ResultsList({ query, originCity, isNobodyNearby }: ResultsListProps) {
  const contentStyle = useScreenContentStyle();
  const refreshProps = usePullToRefresh(query.refetch);
  const isOnline = useIsOnline();
  const notices = (
    <Column gap="md">
      <OfflineBanner />
      {isNobodyNearby && <NobodyNearbyNotice />}
    </Column>
  );
  return (
    <FlatList
      {...refreshProps}
      data={query.data}
      renderItem={({ item }) => <ProfessionalCard professional={item} originCity={originCity} />}
      initialNumToRender={5}
      windowSize={7}
      ListHeaderComponent={isOnline && !isNobodyNearby ? undefined : notices}
      ListFooterComponent={<ShowMoreButton query={query} />}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[contentStyle, styles.list]}
    />
  );
}

interface SearchResultsProps {
  header: ReactNode;
  view: SearchView;
  origin: SearchOrigin;
  filters: SearchFilters;
  /** Limits the results to what the map showed. */
  region: MapRegion | undefined;
  onSearchRegion: (region: MapRegion) => void;
  onClearFilters: () => void;
}

export function SearchResults(props: SearchResultsProps) {
  const { header, view, origin, filters, region, onSearchRegion, onClearFilters } = props;
  const search = { ...origin, ...filters };
  const query = useProfessionalSearch(search, region && toSearchArea(region));
  const originCity = 'city' in origin ? origin.city : undefined;
  const hasResults = Boolean(query.data?.length);
  // An empty region keeps its map, so that the user can move on from it.
  const isMapShown =
    view === 'map' && query.data !== undefined && (hasResults || region !== undefined);
  useRefreshOnReturn(isMapShown ? query.refetch : undefined);
  // A new key resets the map's region and the list's scroll offset.
  const searchKey = JSON.stringify(search);

  return (
    <Screen header={header} isScrollable={!hasResults && !isMapShown} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<CardsSkeleton />}>
        {(professionals) => {
          if (isMapShown) {
            return (
              <ResultsMap
                key={searchKey}
                professionals={professionals}
                originCity={originCity}
                searchedRegion={region}
                isSearching={query.isPlaceholderData}
                onSearchRegion={onSearchRegion}
              />
            );
          }
          if (!hasResults) {
            const isFiltered = [region, ...Object.values(filters)].some(Boolean);
            return <NoResults isFiltered={isFiltered} onClearFilters={onClearFilters} />;
          }
          return (
            <ResultsList
              key={searchKey}
              query={query}
              originCity={originCity}
              isNobodyNearby={!region && !professionals.some(isNearby)}
            />
          );
        }}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.md } });
