import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import { useTranslation } from 'react-i18next';
import { useBuildRoutine } from '@/api/routine';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorNotice } from '@/components/ErrorNotice';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/Stack';
import { Heading, Text } from '@/components/Text';

export function BuildRoutinePrompt() {
  const { t } = useTranslation();
  const build = useBuildRoutine();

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
        <ErrorNotice error={build.error} />
        <Button
          label={t('routine.empty.build')}
          isLoading={build.isPending}
          onPress={() => build.mutate()}
        />
      </Column>
    </Card>
  );
}
