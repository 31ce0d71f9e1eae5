import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/api/errors';
import { useSharedAnalysis } from '@/api/professionalArea';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { SectionHeader } from '@/components/ui/Headers';
import { InlineQueryView } from '@/components/ui/InlineQueryView';
import { Text } from '@/components/ui/Text';
import { PatientFacts } from './PatientFacts';
import { SharedRoutine } from './SharedRoutine';
import { SharedScores } from './SharedScores';

export function SharedAnalysisSection({ appointmentId }: { appointmentId: string }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'booking.professionalArea.analysis' });
  const query = useSharedAnalysis(appointmentId);
  // The query keeps its data after a failed refetch, and the patient has withdrawn that data.
  if (hasErrorCode(query.error, 'analysis_not_shared')) return <ErrorNotice error={query.error} />;

  return (
    <>
      <SectionHeader title={t('title')} />
      <InlineQueryView query={query} skeletonHeight={440}>
        {(analysis) => (
          <>
            <PatientFacts analysis={analysis} />
            <SharedScores analysis={analysis} />
            {analysis.context ? (
              <SharedRoutine steps={analysis.context.routineSteps} />
            ) : (
              <Text variant="small" color="textSecondary">
                {t('contextNotShared')}
              </Text>
            )}
          </>
        )}
      </InlineQueryView>
    </>
  );
}
