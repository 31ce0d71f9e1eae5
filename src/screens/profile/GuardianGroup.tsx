import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { SupervisionRow } from '@/components/family/SupervisionRow';
import { ListRow } from '@/components/ui/List';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { formatDate } from '@/formatting/dates';
import { formatPhone } from '@/formatting/phone';

export function GuardianGroup({ guardian }: { guardian: Schemas['Guardian'] }) {
  const { t } = useTranslation();
  const lines = [formatPhone(guardian.phone)];
  if (guardian.confirmedAt) {
    const date = formatDate(guardian.confirmedAt, 'full');
    lines.push(t(`profile.guardian.${guardian.mode}`, { date }));
  }
  return (
    <SettingsGroup title={t('profile.sections.guardian')}>
      <ListRow icon={UserIcon} title={guardian.name} description={lines.join('\n')} />
      <SupervisionRow />
    </SettingsGroup>
  );
}
