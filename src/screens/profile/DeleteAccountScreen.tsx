import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { StethoscopeIcon } from 'phosphor-react-native/src/icons/Stethoscope';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/api/account';
import { useDeleteAccount } from '@/api/dataRights';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorNotice } from '@/components/ErrorNotice';
import { BackHeader, PageTitle } from '@/components/Headers';
import { IconTile } from '@/components/IconTile';
import { Screen } from '@/components/Screen';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';

/** The same word in every language. */
const CONFIRMATION_WORD = 'DELETE';

const CONSEQUENCES = [
  { key: 'records', icon: TrashIcon },
  { key: 'appointments', icon: CalendarXIcon },
  { key: 'reviews', icon: StarIcon },
] as const;

const LISTING_CONSEQUENCE = { key: 'listing', icon: StethoscopeIcon } as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'profile.deletion' });
  const isProfessional = useAccount().data?.role === 'professional';
  const deleteAccount = useDeleteAccount();
  const [confirmation, setConfirmation] = useState('');
  const consequences = isProfessional ? [...CONSEQUENCES, LISTING_CONSEQUENCE] : CONSEQUENCES;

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
      <PageTitle title={t('title')} description={t('description')} />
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
