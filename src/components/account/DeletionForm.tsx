import type { Icon } from 'phosphor-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import type { FormProps } from '@/components/ui/FormScreen';
import { BackHeader, PageTitle } from '@/components/ui/Headers';
import { IconTile } from '@/components/ui/IconTile';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';

/** The same word in every language. */
const CONFIRMATION_WORD = 'DELETE';

interface DeletionFormProps extends FormProps<void> {
  title: string;
  description: string;
  consequences: { icon: Icon; text: string }[];
}

/** Lists what the deletion of an account does, and requires a typed confirmation. */
export function DeletionForm({
  title,
  description,
  consequences,
  request,
  onSubmit,
}: DeletionFormProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'profile.deletion' });
  const [confirmation, setConfirmation] = useState('');

  return (
    <Screen
      header={<BackHeader />}
      footer={
        <>
          <ErrorNotice error={request.error} />
          <Button
            variant="danger"
            label={t('confirm')}
            isDisabled={confirmation.trim().toUpperCase() !== CONFIRMATION_WORD}
            isLoading={request.isPending}
            onPress={onSubmit}
          />
        </>
      }
    >
      <PageTitle title={title} description={description} subject="deletion" />
      <Card>
        <Column gap="md">
          {consequences.map(({ icon, text }) => (
            <Row key={text} gap="md">
              <IconTile icon={icon} tone="danger" size={36} />
              <Column isFlexible>
                <Text variant="small">{text}</Text>
              </Column>
            </Row>
          ))}
        </Column>
      </Card>
      <TextField
        label={t('confirmationLabel', { word: CONFIRMATION_WORD })}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Screen>
  );
}
