import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Professional } from '@/api/professionals';
import { Avatar } from '@/components/booking/Avatar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

interface ProfessionalIdentityProps {
  professional: Professional;
  /** The heading of the professional's own screen. */
  isLarge?: boolean;
}

/** Name, title, registration, specialty and RQE, which CFM Resolution 2.336/2023 requires. */
export function ProfessionalIdentity({ professional, isLarge }: ProfessionalIdentityProps) {
  const { t } = useTranslation();
  const { name, physicianTitle, registration, specialty, rqe } = professional;
  const lines = [
    [physicianTitle && t(`booking.physicianTitle.${physicianTitle}`), registration],
    [t(`booking.specialty.${specialty}`), rqe && `RQE\u00a0${rqe}`],
  ].map((parts) => parts.filter(Boolean).join(' · '));

  return (
    <Row gap={isLarge ? 'lg' : 'md'}>
      <Avatar name={name} size={isLarge ? 72 : 52} />
      <Column isFlexible>
        {isLarge ? (
          <Text role="heading" variant="section" style={styles.largeName}>
            {name}
          </Text>
        ) : (
          <Text variant="cardTitle">{name}</Text>
        )}
        {lines.map((line) => (
          <Text key={line} variant="caption" color="textSecondary">
            {line}
          </Text>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  largeName: { fontSize: 29, lineHeight: 34 },
});
