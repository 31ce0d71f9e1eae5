import { useNavigation } from '@react-navigation/native';
import type { Icon } from 'phosphor-react-native';
import { BabyIcon } from 'phosphor-react-native/src/icons/Baby';
import { CloudSunIcon } from 'phosphor-react-native/src/icons/CloudSun';
import { CoinsIcon } from 'phosphor-react-native/src/icons/Coins';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { PaletteIcon } from 'phosphor-react-native/src/icons/Palette';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { useTranslation } from 'react-i18next';
import type { Account, Profile } from '@/api/account';
import { GoalsRow } from '@/components/routine/GoalsRow';
import { ListRow } from '@/components/ui/List';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { formatTone } from '@/formatting/numbers';
import type { QuestionKey } from './questions/Question';

function AnswerRow({
  questionKey,
  icon,
  answer,
}: {
  questionKey: QuestionKey;
  icon: Icon;
  answer: string;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={icon}
      title={t(`profile.questions.${questionKey}.name`)}
      description={answer}
      onPress={() => navigation.navigate('EditProfile', { questionKey })}
    />
  );
}

function TraitRow({ traitKey, skin }: { traitKey: 'skinType' | 'tone'; skin: Account['skin'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const source = skin[`${traitKey}Source`];
  const value =
    traitKey === 'tone'
      ? skin.tone && t('analysis.traits.tone', { tone: formatTone(skin.tone) })
      : skin.skinType && t(`terms.skinType.${skin.skinType}`);
  return (
    <ListRow
      icon={traitKey === 'tone' ? PaletteIcon : DropIcon}
      title={t(`profile.traits.${traitKey}`)}
      description={
        source
          ? `${value} · ${t(`analysis.traits.source.${source}`)}`
          : t('analysis.traits.unanswered')
      }
      onPress={() => navigation.navigate('SkinQuestions', { traitKey })}
    />
  );
}

interface SkinAnswersProps {
  profile: Profile;
  skin: Account['skin'];
  isAdult: boolean;
}

export function SkinAnswers({ profile, skin, isAdult }: SkinAnswersProps) {
  const { t } = useTranslation();
  const sensitivities =
    profile.sensitivities.map((key) => t(`terms.sensitivity.${key}`)).join(', ') ||
    t('profile.questions.sensitivities.none');
  const pregnancy = t(
    `profile.questions.pregnancy.${profile.isPregnantOrBreastfeeding ? 'yes' : 'no'}`,
  );

  return (
    <SettingsGroup title={t('profile.sections.skin')}>
      <GoalsRow />
      <TraitRow traitKey="skinType" skin={skin} />
      <TraitRow traitKey="tone" skin={skin} />
      <AnswerRow questionKey="sensitivities" icon={ProhibitIcon} answer={sensitivities} />
      {isAdult && <AnswerRow questionKey="pregnancy" icon={BabyIcon} answer={pregnancy} />}
    </SettingsGroup>
  );
}

export function PersonalAnswers({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const city = profile.city ?? t('profile.notInformed');
  const sex = t(
    profile.sex ? `profile.questions.sex.options.${profile.sex}` : 'profile.notInformed',
  );
  return (
    <SettingsGroup title={t('profile.sections.personal')}>
      <AnswerRow
        questionKey="budget"
        icon={CoinsIcon}
        answer={t(`terms.budget.${profile.budget}`)}
      />
      <AnswerRow questionKey="city" icon={MapPinIcon} answer={city} />
      <AnswerRow
        questionKey="climate"
        icon={CloudSunIcon}
        answer={t(`terms.climate.${profile.climate}`)}
      />
      <AnswerRow questionKey="sex" icon={UserIcon} answer={sex} />
    </SettingsGroup>
  );
}
