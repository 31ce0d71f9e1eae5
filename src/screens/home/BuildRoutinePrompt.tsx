import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import { useTranslation } from 'react-i18next';
import { useBuildRoutine } from '@/api/routine';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { IconTile } from '@/components/ui/IconTile';
import { Column } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';

export function BuildRoutinePrompt() {
  const { t } = useTranslation();
  const buildRoutine = useBuildRoutine();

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
        <ErrorNotice error={buildRoutine.error} />
        <Button
          label={t('routine.empty.build')}
          isLoading={buildRoutine.isPending}
          onPress={() => buildRoutine.mutate()}
        />
      </Column>
    </Card>
  );
}
