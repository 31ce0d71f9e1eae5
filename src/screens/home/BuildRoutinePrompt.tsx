import { useNavigation } from '@react-navigation/native';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Column } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';

export function BuildRoutinePrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card>
      <Column gap="md">
        <IconTile icon={ListChecksIcon} />
        <Column gap="xs">
          <Heading variant="section">{t('home.noRoutine.title')}</Heading>
          <Text variant="small" color="textSecondary">
            {t('home.noRoutine.message')}
          </Text>
        </Column>
        <Button
          label={t('routine.empty.build')}
          onPress={() => navigation.navigate('RoutineSetup')}
        />
      </Column>
    </Card>
  );
}
