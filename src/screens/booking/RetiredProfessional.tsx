import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { BackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import type { RootRoutes } from '@/navigation/types';

/** Replaces a screen whose professional the operator has retired since it opened. */
export function RetiredProfessional({ name }: { name: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<RootRoutes>>();
  return (
    <Screen header={<BackHeader />}>
      <EmptyState
        subject="calendar"
        title={t('booking.detail.retiredTitle')}
        message={t('booking.detail.retiredMessage', { name })}
      >
        <Button
          label={t('booking.appointments.findProfessional')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Professionals' })}
        />
      </EmptyState>
    </Screen>
  );
}
