import { useNavigation } from '@react-navigation/native';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ProfessionalAppointment } from '@/api/professionalArea';
import { AppointmentSummary } from '@/components/booking/AppointmentSummary';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing, tones } from '@/theme';
import { AppointmentNote } from '../AppointmentNote';
import { MinorBadge } from './MinorBadge';
import { ProfessionalAppointmentActions } from './ProfessionalAppointmentActions';
import { RescheduleNote } from './RescheduleNote';
import { ReviewActions } from './ReviewActions';
import type { Task, TaskOutcome } from './useTaskList';

const POSITIVE_OUTCOMES: TaskOutcome[] = ['confirmed', 'completed', 'published'];

function AppointmentLink({ appointment }: { appointment: ProfessionalAppointment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('ProfessionalAppointment', { appointment })}
      style={styles.content}
    >
      <Row gap="sm">
        <Column isFlexible>
          <AppointmentSummary
            start={appointment}
            name={appointment.patientName}
            detail={appointment.shareAnalysis ? t('booking.sharing.shared') : undefined}
          />
        </Column>
        <CaretRightIcon size={16} color={colors.outline} />
      </Row>
      <MinorBadge appointment={appointment} />
      <RescheduleNote appointment={appointment} />
      <AppointmentNote note={appointment.note} />
    </Touchable>
  );
}

function OutcomeLabel({ outcome }: { outcome: TaskOutcome }) {
  const { t } = useTranslation();
  const { color, background } = tones[POSITIVE_OUTCOMES.includes(outcome) ? 'success' : 'neutral'];
  return (
    <Row gap="sm" style={[styles.outcome, { backgroundColor: colors[background] }]}>
      <CheckCircleIcon size={18} weight="fill" color={colors[color]} />
      <Text variant="smallStrong" color={color}>
        {t(`booking.professionalArea.outcomes.${outcome}.label`)}
      </Text>
    </Row>
  );
}

interface TaskCardProps {
  task: Task;
  onAction: (result: Promise<unknown>, outcome: TaskOutcome) => void;
}

export function TaskCard({ task, onAction }: TaskCardProps) {
  const { t } = useTranslation();
  const [actionsHeight, setActionsHeight] = useState(0);
  const { subject, outcome } = task;
  const actions =
    task.kind === 'review' ? (
      <ReviewActions review={task.subject} onAction={onAction} />
    ) : (
      <ProfessionalAppointmentActions appointment={task.subject} onAction={onAction} />
    );

  return (
    <Card role="group" aria-label={subject.patientName} style={styles.content}>
      {task.kind === 'review' ? (
        <>
          <AppointmentSummary start={subject} name={subject.patientName} />
          <Text variant="smallStrong">{t('booking.professionalArea.tasks.reviewQuestion')}</Text>
        </>
      ) : (
        <AppointmentLink appointment={task.subject} />
      )}
      {outcome ? (
        // The label takes the height of the buttons, so that no card below it moves.
        <View style={{ minHeight: actionsHeight }}>
          <OutcomeLabel outcome={outcome} />
        </View>
      ) : (
        <View onLayout={(event) => setActionsHeight(event.nativeEvent.layout.height)}>
          {actions}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  outcome: { flexGrow: 1, borderRadius: radii.card, justifyContent: 'center' },
});
