import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useImageHosts } from '@/api/products';
import { BackHeader, PageTitle } from '@/components/ui/Headers';
import { ListCard, ListRow } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import type { RootScreenProps } from '@/navigation/types';
import { showToast } from '@/store/toast';

function ContactCard() {
  const { t } = useTranslation(undefined, { keyPrefix: 'profile.legal.contact' });
  const address = process.env.EXPO_PUBLIC_PRIVACY_CONTACT;
  const openMailApp = () =>
    Linking.openURL(`mailto:${address}`).catch(() => showToast(t('noMailApp', { address })));

  return (
    <ListCard>
      <ListRow
        icon={EnvelopeSimpleIcon}
        title={t('title')}
        description={address || t('unset')}
        onPress={address ? openMailApp : undefined}
      />
    </ListCard>
  );
}

/** These recipients depend on the catalogue, so the server lists them. */
function ImageHosts() {
  const { t } = useTranslation(undefined, { keyPrefix: 'profile.legal.imageHosts' });
  const { data: hosts } = useImageHosts();

  if (!hosts) return <Text selectable>{t('unknown')}</Text>;
  return (
    <Text selectable>{hosts.length > 0 ? t('some', { hosts: hosts.join(', ') }) : t('none')}</Text>
  );
}

export function LegalScreen({ route }: RootScreenProps<'Legal'>) {
  const { t } = useTranslation();
  const { document } = route.params;
  const { title, summary, sections } = t(`profile.legal.${document}`, { returnObjects: true });

  return (
    <Screen header={<BackHeader />}>
      <Column gap="xxl">
        <PageTitle title={title} description={summary} />
        {Object.entries<{ title: string; body: string }>(sections).map(([name, section]) => (
          <Column key={name} gap="sm">
            <Heading variant="section">{section.title}</Heading>
            <Text selectable>{section.body}</Text>
            {document === 'privacy' && name === 'sharing' && <ImageHosts />}
          </Column>
        ))}
        {document !== 'credits' && <ContactCard />}
      </Column>
    </Screen>
  );
}
