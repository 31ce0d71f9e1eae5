import { useNavigation } from '@react-navigation/native';
import { ArrowsLeftRightIcon } from 'phosphor-react-native/src/icons/ArrowsLeftRight';
import { ScanSmileyIcon } from 'phosphor-react-native/src/icons/ScanSmiley';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import type { Analysis } from '@/api/analysis';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/Headers';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { useScreenContentStyle } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { spacing } from '@/theme';
import { MetricTrends } from './MetricTrends';
import { TimelineRow } from './TimelineRow';

interface ProgressListProps {
  /** At least one analysis, newest first. */
  history: Analysis[];
  onRefresh: () => Promise<unknown>;
  onDelete: (analysis: Analysis) => void;
}

/** The chart above the timeline, in one virtualized list. */
export function ProgressList({ history, onRefresh, onDelete }: ProgressListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contentStyle = useScreenContentStyle();
  const refreshProps = usePullToRefresh(onRefresh);
  const [isEditing, setIsEditing] = useState(false);

  const header = (
    <Column gap="md" style={styles.header}>
      <OfflineBanner />
      <MetricTrends history={history} />
      {history.length > 1 ? (
        <Button
          variant="secondary"
          icon={ArrowsLeftRightIcon}
          label={t('progress.compare.open')}
          onPress={() => navigation.navigate('CompareAnalyses')}
        />
      ) : (
        <Button
          icon={ScanSmileyIcon}
          label={t('home.analyseAgain')}
          onPress={() => navigation.navigate('AnalysisFlow')}
        />
      )}
      <SectionHeader title={t('progress.timeline.title')}>
        <Button
          variant="link"
          isCompact
          label={t(isEditing ? 'progress.timeline.finishEditing' : 'progress.timeline.edit')}
          onPress={() => setIsEditing(!isEditing)}
        />
      </SectionHeader>
    </Column>
  );

  return (
    <FlatList
      data={history}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <TimelineRow
          analysis={item}
          history={history}
          onDelete={isEditing ? () => onDelete(item) : undefined}
        />
      )}
      ListHeaderComponent={header}
      windowSize={5}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={contentStyle}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.xs },
});
