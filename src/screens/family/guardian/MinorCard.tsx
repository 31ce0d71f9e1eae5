import { useNavigation } from '@react-navigation/native';
import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { StorefrontIcon } from 'phosphor-react-native/src/icons/Storefront';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { useTranslation } from 'react-i18next';
import type { Minor } from '@/api/family';
import { Avatar } from '@/components/booking/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatDuration, formatMinorName } from '@/formatting/family';
import { colors } from '@/theme';

const AVATAR_SIZE = 52;

export function MinorCard({ minor }: { minor: Minor }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'family' });
  const navigation = useNavigation();
  const { id, nickname, age, controls, usage, events } = minor;
  const time = formatDuration(usage.at(-1)?.minuteCount ?? 0);
  const newsCount = events.filter(({ isNew }) => isNew).length;

  return (
    <Card onPress={() => navigation.navigate('Minor', { minorId: id })}>
      <Column gap="md">
        <Row gap="md">
          {nickname ? (
            <Avatar name={nickname} size={AVATAR_SIZE} />
          ) : (
            <IconTile icon={UserIcon} size={AVATAR_SIZE} />
          )}
          <Column isFlexible>
            <Text variant="section">{formatMinorName(minor)}</Text>
            <Text variant="small" color="textSecondary">
              {`${t('age', { count: age })} · ${t('usage.todayShort', { time })}`}
            </Text>
          </Column>
          <CaretRightIcon size={16} color={colors.outline} />
        </Row>
        <Row isWrapping gap="xs">
          {newsCount > 0 && (
            <Badge
              tone="accent"
              icon={BellRingingIcon}
              label={t('summary.news', { count: newsCount })}
            />
          )}
          <Badge
            icon={StorefrontIcon}
            label={t(controls.areStoreLinksAllowed ? 'badges.linksOn' : 'badges.linksOff')}
          />
          {controls.dailyLimitMinutes !== null && (
            <Badge
              icon={HourglassMediumIcon}
              label={t('badges.limit', { limit: formatDuration(controls.dailyLimitMinutes) })}
            />
          )}
        </Row>
      </Column>
    </Card>
  );
}
