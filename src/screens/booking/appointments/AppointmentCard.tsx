import { useNavigation } from '@react-navigation/native';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { useTranslation } from 'react-i18next';
import type { PatientAppointment } from '@/api/appointments';
import type { Review } from '@/api/professionals';
import { AppointmentSummary } from '@/components/booking/AppointmentSummary';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { CardAction } from '@/components/ui/CardAction';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { AppointmentNote } from '../AppointmentNote';
import { CancelAction } from '../CancelAction';
import { Stars } from '../Stars';

const REVIEW_TONES = { pending: 'warning', published: 'success', rejected: 'neutral' } as const;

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

export function AppointmentCard({ appointment }: { appointment: PatientAppointment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { professional, professionalName, status, review } = appointment;
  const isCancellable = !appointment.hasStarted && (status === 'pending' || status === 'confirmed');
  const address = professional && `${professional.addressArea} · ${professional.city}`;

  return (
    <Card>
      <Column gap="md">
        <AppointmentSummary
          start={appointment}
          name={professionalName}
          detail={address ?? t('booking.appointments.professionalRetired')}
          status={status}
        />
        <AppointmentNote note={appointment.note} />
        {appointment.shareAnalysis && (
          <Text variant="caption" color="textSecondary">
            {t('booking.appointments.analysisShared')}
          </Text>
        )}
        {review && <OwnReview review={review} />}
        {professional && (
          <Row isWrapping gap="sm">
            <CardAction
              variant="secondary"
              label={t(`booking.appointments.${isCancellable ? 'viewProfile' : 'bookAgain'}`)}
              onPress={() => navigation.navigate('ProfessionalDetail', { professional })}
            />
            {isCancellable && (
              <CancelAction appointment={appointment} otherPartyName={professionalName} />
            )}
            {status === 'completed' && !review && (
              <CardAction
                icon={StarIcon}
                label={t('booking.review.write')}
                onPress={() => navigation.navigate('WriteReview', { appointment })}
              />
            )}
          </Row>
        )}
      </Column>
    </Card>
  );
}
