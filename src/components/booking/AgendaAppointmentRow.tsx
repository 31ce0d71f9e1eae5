import { useNavigation } from '@react-navigation/native';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { ScanSmileyIcon } from 'phosphor-react-native/src/icons/ScanSmiley';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AppointmentStatus } from '@/api/appointments';
import type { ProfessionalAppointment } from '@/api/professionalArea';
import { CompactArea } from '@/components/ui/CompactArea';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getEndTime } from '@/domain/agenda';
import { colors, CONTROL_MAX_FONT_SCALE, radii, spacing } from '@/theme';

/** The colour that marks an appointment on an agenda. */
export function getStatusColor(status: AppointmentStatus): string {
  if (status === 'pending') return colors.star;
  return status === 'confirmed' ? colors.accentGraphic : colors.borderStrong;
}

/** One line of a professional's day. It opens the appointment. */
export function AgendaAppointmentRow({ appointment }: { appointment: ProfessionalAppointment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { localTime, patientName, status, hasStarted, shareAnalysis } = appointment;
  const awaitsOutcome = status === 'confirmed' && hasStarted;
  const needsAction = awaitsOutcome || status === 'pending';
  const statusText = awaitsOutcome
    ? t('booking.professionalArea.agenda.awaitsOutcome')
    : t(`booking.appointments.status.${status}`);
  const label = [localTime, patientName, statusText, shareAnalysis && t('booking.sharing.shared')];

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('ProfessionalAppointment', { appointment })}
      style={styles.row}
    >
      <Column style={styles.times}>
        <CompactArea>
          <Text variant="price">{localTime}</Text>
          <Text variant="caption" color="textSecondary">
            {getEndTime(appointment)}
          </Text>
        </CompactArea>
      </Column>
      <View
        style={[styles.bar, { backgroundColor: getStatusColor(needsAction ? 'pending' : status) }]}
      />
      <Column isFlexible>
        <Text variant="cardTitle">{patientName}</Text>
        <Text
          variant={needsAction ? 'captionStrong' : 'caption'}
          color={needsAction ? 'warning' : 'textSecondary'}
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        >
          {statusText}
        </Text>
      </Column>
      <Row gap="sm">
        {shareAnalysis && <ScanSmileyIcon size={20} color={colors.accent} />}
        <CaretRightIcon size={16} color={colors.outline} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  times: { minWidth: 48 },
  bar: { alignSelf: 'stretch', width: 3, borderRadius: radii.pill },
});
