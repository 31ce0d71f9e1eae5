import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { StethoscopeIcon } from 'phosphor-react-native/src/icons/Stethoscope';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/api/account';
import { useDeleteAccount } from '@/api/dataRights';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { BackHeader, PageTitle } from '@/components/ui/Headers';
import { IconTile } from '@/components/ui/IconTile';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';

/** The same word in every language. */
const CONFIRMATION_WORD = 'DELETE';

const CONSEQUENCES = [
  { key: 'records', icon: TrashIcon },
  { key: 'appointments', icon: CalendarXIcon },
  { key: 'reviews', icon: StarIcon },
] as const;

const PROFESSIONAL_CONSEQUENCE = { key: 'professional', icon: StethoscopeIcon } as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'profile.deletion' });
  const isProfessional = useAccount().data?.role === 'professional';
  const deleteAccount = useDeleteAccount();
  const [confirmation, setConfirmation] = useState('');
  const consequences = isProfessional ? [...CONSEQUENCES, PROFESSIONAL_CONSEQUENCE] : CONSEQUENCES;

  return (
    <Screen
      header={<BackHeader />}
      footer={
        <>
          <ErrorNotice error={deleteAccount.error} />
          <Button
            variant="danger"
            label={t('confirm')}
            isDisabled={confirmation.trim().toUpperCase() !== CONFIRMATION_WORD}
            isLoading={deleteAccount.isPending}
            onPress={deleteAccount.mutate}
          />
        </>
      }
    >
      <PageTitle title={t('title')} description={t('description')} subject="deletion" />
      <Card>
        <Column gap="md">
          {consequences.map(({ key, icon }) => (
            <Row key={key} gap="md">
              <IconTile icon={icon} tone="danger" size={36} />
              <Column isFlexible>
                <Text variant="small">{t(`consequences.${key}`)}</Text>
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
