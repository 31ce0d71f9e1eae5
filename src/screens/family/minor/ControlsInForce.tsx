import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { ScanSmileyIcon } from 'phosphor-react-native/src/icons/ScanSmiley';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { StethoscopeIcon } from 'phosphor-react-native/src/icons/Stethoscope';
import { StorefrontIcon } from 'phosphor-react-native/src/icons/Storefront';
import { useTranslation } from 'react-i18next';
import type { Supervision } from '@/api/supervision';
import { ListRow } from '@/components/ui/List';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { formatDate } from '@/formatting/dates';
import { formatLimit } from '@/formatting/family';

interface GroupProps {
  supervision: Supervision;
  /** The guardian's first name. */
  name: string;
}

function getBookingRule({ linkStatus, controls }: Supervision) {
  if (controls.needsApproval) return 'bookingApproval';
  return linkStatus === 'linked' ? 'bookingNotice' : 'bookingFree';
}

export function ControlsInForce({ supervision, name }: GroupProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'family' });
  const { areStoreLinksAllowed, dailyLimitMinutes, isAnalysisAllowed } = supervision.controls;
  return (
    <SettingsGroup title={t('supervision.inForce')}>
      {!isAnalysisAllowed && (
        <ListRow
          icon={ScanSmileyIcon}
          title={t('data.analysis')}
          description={t('supervision.analysisOff', { name })}
        />
      )}
      <ListRow
        icon={CalendarCheckIcon}
        title={t('supervision.booking')}
        description={t(`supervision.${getBookingRule(supervision)}`, { name })}
      />
      <ListRow
        icon={StorefrontIcon}
        title={t('controls.storeLinks')}
        description={t(`supervision.${areStoreLinksAllowed ? 'storeLinksOn' : 'storeLinksOff'}`)}
      />
      <ListRow
        icon={HourglassMediumIcon}
        title={t('controls.limit')}
        description={formatLimit(dailyLimitMinutes)}
      />
      <ListRow
        icon={StethoscopeIcon}
        title={t('supervision.specialties')}
        description={t('supervision.specialtiesBody', { name })}
      />
    </SettingsGroup>
  );
}

/** Renders nothing for a minor of 16 or 17 who has no link and whose data was never exported. */
export function PrivacyGroup({ supervision, name }: GroupProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'family.supervision' });
  const { linkStatus, controls, lastExportAt } = supervision;
  const isSupervised = linkStatus === 'linked' || controls.needsApproval;
  if (!isSupervised && !lastExportAt) return null;
  return (
    <SettingsGroup title={t('privacy')}>
      {lastExportAt && (
        <ListRow
          icon={ExportIcon}
          title={t('exported')}
          description={t('exportedBody', { date: formatDate(lastExportAt, 'full') })}
        />
      )}
      {isSupervised && (
        <ListRow icon={EyeIcon} title={t('sees', { name })} description={t('seesBody')} />
      )}
      {isSupervised && (
        <ListRow icon={LockKeyIcon} title={t('private', { name })} description={t('privateBody')} />
      )}
      {controls.needsApproval && (
        <ListRow
          icon={ShieldCheckIcon}
          title={t('rights')}
          description={t('rightsBody', { name })}
        />
      )}
    </SettingsGroup>
  );
}
