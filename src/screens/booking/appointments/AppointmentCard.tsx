import { useNavigation } from '@react-navigation/native';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isOpenStatus, type PatientAppointment } from '@/api/appointments';
import type { Professional, Review } from '@/api/professionals';
import { AppointmentSummary } from '@/components/booking/AppointmentSummary';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { CardAction } from '@/components/ui/CardAction';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatArea } from '@/formatting/practice';
import { spacing } from '@/theme';
import { AppointmentNote } from '../AppointmentNote';
import { ApprovalNote } from '../ApprovalNote';
import { CancelAction } from '../CancelAction';
import { PracticeContact } from '../PracticeContact';
import { SharingRow } from '../SharingRow';
import { Stars } from '../Stars';
import { CalendarRow } from './CalendarRow';

const REVIEW_TONES = {
  pending: 'warning',
  published: 'success',
  rejected: 'neutral',
  removed: 'neutral',
} as const;

function OwnReview({ review }: { review: Review }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Stars count={review.stars} />
      {review.text !== '' && <Text variant="small">{review.text}</Text>}
      <Row>
        <Badge
          tone={REVIEW_TONES[review.status]}
          label={t(`booking.review.status.${review.status}`)}
        />
      </Row>
    </Column>
  );
}

function AppointmentActions({
  appointment,
  professional,
}: {
  appointment: PatientAppointment;
  professional: Professional;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, hasStarted, review } = appointment;

  if (!hasStarted && isOpenStatus(status)) {
    return (
      <Row isWrapping gap="sm">
        <CancelAction appointment={appointment} otherPartyName={professional.name} />
        <CardAction
          variant="secondary"
          label={t('booking.reschedule.action')}
          onPress={() => navigation.navigate('Reschedule', { appointment, professional })}
        />
      </Row>
    );
  }
  return (
    <Row isWrapping gap="sm">
      <CardAction
        variant="secondary"
        label={t('booking.appointments.bookAgain')}
        onPress={() => navigation.navigate('ProfessionalDetail', { professional })}
      />
      {status === 'completed' && !review && (
        <CardAction
          icon={StarIcon}
          label={t('booking.review.write')}
          onPress={() => navigation.navigate('WriteReview', { appointment })}
        />
      )}
    </Row>
  );
}

export function AppointmentCard({ appointment }: { appointment: PatientAppointment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { professional, professionalName, status, review } = appointment;
  const isConfirmed = status === 'confirmed' && professional !== null;
  const area = professional
    ? formatArea(professional)
    : t('booking.appointments.professionalRetired');
  const summary = (
    <AppointmentSummary
      start={appointment}
      name={professionalName}
      detail={isConfirmed ? undefined : area}
      status={status}
    />
  );

  return (
    <Card role="group" aria-label={professionalName}>
      <Column gap="md">
        {professional ? (
          <Touchable onPress={() => navigation.navigate('ProfessionalDetail', { professional })}>
            {summary}
          </Touchable>
        ) : (
          summary
        )}
        <ApprovalNote appointment={appointment} />
        <AppointmentNote note={appointment.note} />
        {review && <OwnReview review={review} />}
      </Column>
      {isConfirmed && <PracticeContact professional={professional} />}
      {isConfirmed && !appointment.hasStarted && <CalendarRow appointment={appointment} />}
      <SharingRow appointment={appointment} />
      {professional && (
        <Column style={styles.actions}>
          <AppointmentActions appointment={appointment} professional={professional} />
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: spacing.md } });
