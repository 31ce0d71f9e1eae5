import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { accountKeys, useAccount } from '@/api/account';
import { analysisKeys, useAnalysisHistory } from '@/api/analysis';
import { appointmentKeys } from '@/api/appointments';
import { familyKeys } from '@/api/family';
import { routineKeys, useRoutine } from '@/api/routine';
import { adherenceQuery, stepLogKeys } from '@/api/stepLogs';
import { supervisionKeys, useControls } from '@/api/supervision';
import { PhoneStatusNotice } from '@/components/account/PhoneStatusNotice';
import { NextAppointmentCard } from '@/components/booking/NextAppointmentCard';
import { TodayAgenda } from '@/components/booking/TodayAgenda';
import { FamilyRow } from '@/components/family/FamilyRow';
import { SupervisionNews } from '@/components/family/SupervisionNews';
import { SupervisionRow } from '@/components/family/SupervisionRow';
import { RoutineUpdateBanner } from '@/components/routine/RoutineUpdateBanner';
import { TodayChecklist } from '@/components/routine/TodayChecklist';
import { TabHeader } from '@/components/ui/Headers';
import { InlineQueryView } from '@/components/ui/InlineQueryView';
import { ListCard } from '@/components/ui/List';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { MORNING_START_HOUR } from '@/domain/schedule';
import { formatDate } from '@/formatting/dates';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { BuildRoutinePrompt } from './BuildRoutinePrompt';
import { FirstAnalysisPrompt, FirstAnalysisRow } from './FirstAnalysisPrompt';
import { LatestAnalysisCard } from './LatestAnalysisCard';
import { MainAction } from './MainAction';

const CHECKLIST_HEIGHT = 260;

const SHOWN_RESOURCES = [
  accountKeys,
  analysisKeys,
  appointmentKeys,
  familyKeys,
  routineKeys,
  stepLogKeys,
  supervisionKeys,
];

const skeleton = (
  <Skeleton>
    <SkeletonBlock height={240} />
    <SkeletonBlock height={28} width="45%" />
    <SkeletonBlock height={CHECKLIST_HEIGHT} />
  </Skeleton>
);

function getPartOfDay(now: Date) {
  const hour = now.getHours();
  if (hour < MORNING_START_HOUR || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeScreen() {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const queryClient = useQueryClient();
  const historyQuery = useAnalysisHistory();
  const routineQuery = useRoutine();
  const account = useAccount().data;
  const { isLinked, needsApproval } = useControls();
  const isProfessional = account?.role === 'professional';
  const firstAnalysisPrompt = isProfessional ? <FirstAnalysisRow /> : <FirstAnalysisPrompt />;
  const refreshHome = () =>
    Promise.all(
      SHOWN_RESOURCES.map(({ all }) =>
        queryClient.refetchQueries({ queryKey: all, type: 'active' }),
      ),
    );

  // Progress shows adherence offline even if the user has opened only Home.
  useEffect(() => {
    if (historyQuery.isSuccess) void queryClient.prefetchQuery(adherenceQuery);
  }, [queryClient, historyQuery.isSuccess, historyQuery.dataUpdatedAt]);

  return (
    <Screen
      header={
        <TabHeader
          overline={formatDate(now, 'weekdayDay')}
          title={t(`home.greeting.${getPartOfDay(now)}`)}
        />
      }
      onRefresh={refreshHome}
    >
      {isProfessional && <TodayAgenda />}
      {account?.hasFamily && <FamilyRow />}
      <SupervisionNews />
      <QueryView query={historyQuery} skeleton={skeleton}>
        {(history) => (
          <>
            <OfflineBanner />
            <PhoneStatusNotice />
            {history[0] ? (
              <>
                <LatestAnalysisCard analysis={history[0]} history={history} now={now}>
                  <MainAction routine={routineQuery.data} />
                </LatestAnalysisCard>
                {routineQuery.data && <RoutineUpdateBanner routine={routineQuery.data} />}
                <InlineQueryView query={routineQuery} skeletonHeight={CHECKLIST_HEIGHT}>
                  {(routine) =>
                    routine ? <TodayChecklist routine={routine} /> : <BuildRoutinePrompt />
                  }
                </InlineQueryView>
              </>
            ) : (
              firstAnalysisPrompt
            )}
            <NextAppointmentCard />
            {(isLinked || needsApproval) && (
              <ListCard>
                <SupervisionRow />
              </ListCard>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
