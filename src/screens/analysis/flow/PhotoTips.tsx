import { ApertureIcon } from 'phosphor-react-native/src/icons/Aperture';
import { CloudSunIcon } from 'phosphor-react-native/src/icons/CloudSun';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { HandIcon } from 'phosphor-react-native/src/icons/Hand';
import { ImageSquareIcon } from 'phosphor-react-native/src/icons/ImageSquare';
import { LightbulbIcon } from 'phosphor-react-native/src/icons/Lightbulb';
import { MagicWandIcon } from 'phosphor-react-native/src/icons/MagicWand';
import { SmileyIcon } from 'phosphor-react-native/src/icons/Smiley';
import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { UserFocusIcon } from 'phosphor-react-native/src/icons/UserFocus';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors } from '@/theme';

const TIP_ICONS = {
  faceWindow: SunHorizonIcon,
  avoidBacklight: LightbulbIcon,
  avoidDirectSun: CloudSunIcon,
  eyeLevel: DeviceMobileIcon,
  fillOval: UserFocusIcon,
  beAlone: UserIcon,
  plainBackground: ImageSquareIcon,
  holdStill: HandIcon,
  cleanLens: ApertureIcon,
  lookAhead: EyeIcon,
  noFilter: MagicWandIcon,
  uncoverFace: SmileyIcon,
};

export type PhotoTip = keyof typeof TIP_ICONS;

export function PhotoTips({ tips }: { tips: PhotoTip[] }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Column gap="md">
        {tips.map((tip) => {
          const TipIcon = TIP_ICONS[tip];
          return (
            <Row key={tip} gap="md">
              <TipIcon
                size={24}
                weight="duotone"
                color={colors.accent}
                duotoneColor={colors.accent}
              />
              <Column isFlexible>
                <Text variant="small">{t(`analysis.tips.${tip}`)}</Text>
              </Column>
            </Row>
          );
        })}
      </Column>
    </Card>
  );
}
