import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { IdentificationCardIcon } from 'phosphor-react-native/src/icons/IdentificationCard';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useTranslation } from 'react-i18next';
import { useOwnProfessional, useRefreshProfessionalArea } from '@/api/professionalArea';
import { CardAction } from '@/components/ui/CardAction';
import { CardsSkeleton } from '@/components/ui/CardsSkeleton';
import { BackHeader, TabHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Row } from '@/components/ui/Stack';
import { useIsFirstScreen } from '@/hooks/useIsFirstScreen';
import type { RootScreenProps } from '@/navigation/types';
import { Agenda } from './Agenda';

const VIEWS = ['day', 'week'] as const;

/** Its view and date are route params, so that adding slots can return to their first day. */
export function ProfessionalAreaScreen({ navigation, route }: RootScreenProps<'ProfessionalArea'>) {
  const { view = 'day', date: chosenDate } = route.params ?? {};
  const { t } = useTranslation(undefined, { keyPrefix: 'booking.professionalArea' });
  const query = useOwnProfessional();
  const refreshArea = useRefreshProfessionalArea();
  const isFirstScreen = useIsFirstScreen();
  const professional = query.data;

  const openForm = (name: 'AddSlots' | 'BlockDays') => {
    if (!professional) return;
    const { today, lastSlotDate } = professional;
    const isOpenDate = chosenDate !== undefined && chosenDate > today && chosenDate <= lastSlotDate;
    navigation.navigate(name, { professional, date: isOpenDate ? chosenDate : today });
  };

  const practiceButton = professional && (
    <IconButton
      icon={IdentificationCardIcon}
      accessibilityLabel={t('practice.open')}
      onPress={() => navigation.navigate('EditPractice', { professional })}
    />
  );
  const header = (
    <>
      {isFirstScreen ? (
        <TabHeader overline={t('overline')} title={t('title')}>
          {practiceButton}
        </TabHeader>
      ) : (
        <BackHeader title={t('title')}>{practiceButton}</BackHeader>
      )}
      <SegmentedControl
        options={VIEWS.map((value) => ({ value, label: t(`agenda.view.${value}`) }))}
        value={view}
        onChange={(value) => navigation.setParams({ view: value })}
      />
    </>
  );
  const footer = professional && (
    <Row isWrapping gap="sm">
      <CardAction
        variant="secondary"
        icon={LockSimpleIcon}
        label={t('block.open')}
        accessibilityLabel={t('block.title')}
        onPress={() => openForm('BlockDays')}
      />
      <CardAction
        icon={PlusIcon}
        label={t('slots.open')}
        accessibilityLabel={t('slots.title')}
        onPress={() => openForm('AddSlots')}
      />
    </Row>
  );

  return (
    // A new key resets the scroll offset.
    <Screen key={view} header={header} footer={footer} onRefresh={refreshArea}>
      <QueryView query={{ ...query, refetch: refreshArea }} skeleton={<CardsSkeleton />}>
        {(ownProfessional) => (
          <>
            <OfflineBanner />
            {ownProfessional.taskCount > 0 && (
              <Notice
                tone="warning"
                icon={BellRingingIcon}
                message={t('tasks.count', { count: ownProfessional.taskCount })}
                onPress={() => navigation.navigate('ProfessionalTasks')}
              />
            )}
            <Agenda
              professional={ownProfessional}
              view={view}
              date={chosenDate ?? ownProfessional.today}
              onChange={navigation.setParams}
            />
            {ownProfessional.streetAddress === null && (
              <Notice
                message={t('practice.addressMissing')}
                onPress={() =>
                  navigation.navigate('EditPractice', { professional: ownProfessional })
                }
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
