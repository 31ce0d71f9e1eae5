import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/api/errors';
import { useRefreshProfessionalArea } from '@/api/professionalArea';
import { Button } from '@/components/ui/Button';
import { CardsSkeleton } from '@/components/ui/CardsSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { BackHeader, SectionHeader } from '@/components/ui/Headers';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ShiftGuard } from '@/components/ui/ShiftGuard';
import { ShowMoreButton } from '@/components/ui/ShowMoreButton';
import { Text } from '@/components/ui/Text';
import type { RootScreenProps } from '@/navigation/types';
import { TaskCard } from './TaskCard';
import { getTaskKey, useTaskList } from './useTaskList';

const KINDS = ['pending', 'started', 'review'] as const;

export function ProfessionalTasksScreen({ navigation }: RootScreenProps<'ProfessionalTasks'>) {
  const { t } = useTranslation(undefined, { keyPrefix: 'booking.professionalArea.tasks' });
  const refreshArea = useRefreshProfessionalArea();
  const { tasks, appointmentsQuery, reviewsQuery, trackAction, clearAnswered } = useTaskList();
  const error = appointmentsQuery.error ?? reviewsQuery.error;
  const sections = KINDS.map((kind) => ({
    kind,
    items: tasks?.filter((task) => task.kind === kind) ?? [],
  }));

  const emptyState = (
    <EmptyState subject="allDone" title={t('emptyTitle')} message={t('emptyMessage')}>
      <Button label={t('openAgenda')} onPress={() => navigation.popTo('ProfessionalArea')} />
    </EmptyState>
  );
  const list = (
    <ShiftGuard gap="md" itemKeys={sections.flatMap(({ items }) => items.map(getTaskKey))}>
      {sections.map(({ kind, items }) => (
        <Fragment key={kind}>
          {items.length > 0 && <SectionHeader title={t(`kinds.${kind}`)} />}
          {items.length > 0 && kind === 'review' && (
            <Text variant="small" color="textSecondary">
              {t('reviewsHint')}
            </Text>
          )}
          {items.map((task) => (
            <TaskCard
              key={getTaskKey(task)}
              task={task}
              onAction={(result, outcome) => trackAction(task, result, outcome)}
            />
          ))}
          {kind === 'started' && <ShowMoreButton query={appointmentsQuery} />}
          {kind === 'review' && <ShowMoreButton query={reviewsQuery} />}
        </Fragment>
      ))}
    </ShiftGuard>
  );

  return (
    <Screen
      header={<BackHeader title={t('title')} />}
      onRefresh={() => refreshArea().then(clearAnswered)}
    >
      <QueryView
        query={{
          data: hasErrorCode(error, 'listing_required') ? undefined : tasks,
          error,
          refetch: refreshArea,
        }}
        skeleton={<CardsSkeleton />}
      >
        {({ length }) => (
          <>
            <OfflineBanner />
            {length === 0 ? emptyState : list}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
