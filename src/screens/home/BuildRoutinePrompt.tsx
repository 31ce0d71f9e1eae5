import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Illustration } from '@/components/ui/Illustration';
import { Column, Row } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';

export function BuildRoutinePrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();

  return (
    <Card>
      <Column gap="md">
        <Row gap="sm">
          <Column isFlexible gap="xs">
            <Heading variant="section">{t('home.noRoutine.title')}</Heading>
            <Text variant="small" color="textSecondary">
              {t('home.noRoutine.message')}
            </Text>
          </Column>
          {!isLargeText && <Illustration subject="routine" size="small" />}
        </Row>
        <Button
          label={t('routine.empty.build')}
          onPress={() => navigation.navigate('RoutineSetup')}
        />
      </Column>
    </Card>
  );
}
