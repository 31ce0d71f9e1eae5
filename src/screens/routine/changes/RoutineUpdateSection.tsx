import { ArrowsLeftRightIcon } from 'phosphor-react-native/src/icons/ArrowsLeftRight';
import { TrendDownIcon } from 'phosphor-react-native/src/icons/TrendDown';
import { TrendUpIcon } from 'phosphor-react-native/src/icons/TrendUp';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard, ListRow } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import { formatDate } from '@/formatting/dates';
import { spacing } from '@/theme';

const KIND_TONES = {
  added: 'success',
  removed: 'neutral',
  replaced: 'accent',
  emptied: 'warning',
} as const;

function SkinChangeRow({ change }: { change: Schemas['SkinChange'] }) {
  const { t } = useTranslation();
  if (change.kind === 'skin_type') {
    const from = t(`terms.skinTypePhrase.${change.from}`);
    const to = t(`terms.skinTypePhrase.${change.to}`);
    return (
      <ListRow
        icon={ArrowsLeftRightIcon}
        title={t('routine.changes.skinType')}
        description={t('routine.changes.fromTo', { from, to })}
      />
    );
  }
  const { concern, from, to } = change;
  const isIncrease = to > from;
  return (
    <ListRow
      leading={
        <IconTile
          size={40}
          icon={isIncrease ? TrendUpIcon : TrendDownIcon}
          tone={isIncrease ? 'warning' : 'success'}
        />
      }
      title={t(`terms.concern.${concern}`)}
      description={t(`routine.changes.${isIncrease ? 'increase' : 'decrease'}`, { from, to })}
    />
  );
}

function getChangeKind({ previousProductName, productName, isStepRemoved }: Schemas['StepChange']) {
  if (previousProductName === null) return 'added';
  if (productName !== null) return 'replaced';
  return isStepRemoved ? 'removed' : 'emptied';
}

function StepChangeCard({ change }: { change: Schemas['StepChange'] }) {
  const { t } = useTranslation();
  const kind = getChangeKind(change);
  const periods = change.periods.map((period) => t(`terms.period.${period}`));
  const concern = change.concern ? t(`terms.concern.${change.concern}`).toLowerCase() : '';
  return (
    <Card style={styles.card}>
      <Row gap="sm">
        <Column isFlexible>
          <Text variant="label" color="textSecondary">
            {periods.join(' · ')}
          </Text>
        </Column>
        <Badge tone={KIND_TONES[kind]} label={t(`routine.changes.kind.${kind}`)} />
      </Row>
      <Text variant="cardTitle">
        {kind === 'emptied'
          ? t(`terms.category.${change.category}`)
          : (change.productName ?? change.previousProductName)}
      </Text>
      {change.previousProductName && kind !== 'removed' && (
        <Text variant="smallStrong" color="textSecondary">
          {t('routine.changes.previousProduct', { product: change.previousProductName })}
        </Text>
      )}
      <Text variant="small" color="textSecondary">
        {change.wasManual && `${t('routine.changes.wasManual')} `}
        {t(`routine.changes.reason.${change.reason}`, { concern })}
        {kind === 'emptied' && ` ${t('routine.changes.emptied')}`}
      </Text>
    </Card>
  );
}

/** One update: how the skin changed, then each product that entered or left, with its reason. */
export function RoutineUpdateSection({ update }: { update: Schemas['RoutineUpdate'] }) {
  const { t } = useTranslation();
  const { version, createdAt, cause, skinChanges, stepChanges } = update;
  return (
    <Column gap="md" style={styles.section}>
      <Column gap="xs">
        <Text variant="label" color="textSecondary">
          {t('routine.changes.version', { version, date: formatDate(createdAt, 'day') })}
        </Text>
        <Heading variant="section">{t(`routine.changes.cause.${cause}`)}</Heading>
      </Column>
      {skinChanges.length > 0 && (
        <ListCard>
          {skinChanges.map((change, index) => (
            <SkinChangeRow key={index} change={change} />
          ))}
        </ListCard>
      )}
      {stepChanges.map((change, index) => (
        <StepChangeCard key={index} change={change} />
      ))}
      {stepChanges.length === 0 && <Notice message={t('routine.changes.noStepChanges')} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: spacing.sm },
  card: { gap: spacing.xs },
});
