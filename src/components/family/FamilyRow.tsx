import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { useTranslation } from 'react-i18next';
import { type Family, useFamily } from '@/api/family';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard, ListRow } from '@/components/ui/List';

/** What awaits the guardian, if anything does. */
function describeTasks(t: TFunction, { minors, invitations, needsPhoneProof }: Family) {
  const requestCount = invitations.length + minors.flatMap(({ requests }) => requests).length;
  const newsCount = minors.flatMap(({ events }) => events).filter(({ isNew }) => isNew).length;
  if (requestCount > 0) return t('family.summary.requests', { count: requestCount });
  if (needsPhoneProof) return t('family.summary.phoneProof');
  return newsCount > 0 ? t('family.summary.news', { count: newsCount }) : undefined;
}

/** A guardian's entry to Family. */
export function FamilyRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const family = useFamily().data;
  const tasks = family && describeTasks(t, family);
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={UsersThreeIcon} tone={tasks ? 'warning' : 'accent'} size={40} />}
        title={t('family.title')}
        description={tasks ?? t('family.summary.calm')}
        onPress={() => navigation.navigate('Family')}
      />
    </ListCard>
  );
}
