import { useNavigation } from '@react-navigation/native';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { PaletteIcon } from 'phosphor-react-native/src/icons/Palette';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Analysis } from '@/api/analysis';
import { ListCard, ListRow } from '@/components/ui/List';
import { MethodSheet } from './MethodSheet';

/** Links to the method sheet and to the tone and skin type overrides. */
export function ResultLinks({ source }: Pick<Analysis, 'source'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isMethodOpen, setIsMethodOpen] = useState(false);
  return (
    <>
      <ListCard>
        {source === 'app' && (
          <ListRow
            icon={QuestionIcon}
            title={t('analysis.method.title')}
            onPress={() => setIsMethodOpen(true)}
          />
        )}
        <ListRow
          icon={DropIcon}
          title={t('analysis.result.correctSkinType')}
          onPress={() => navigation.navigate('EditProfile', { questionKey: 'skinType' })}
        />
        <ListRow
          icon={PaletteIcon}
          title={t('analysis.result.correctTone')}
          onPress={() => navigation.navigate('EditProfile', { questionKey: 'tone' })}
        />
      </ListCard>
      <MethodSheet isOpen={isMethodOpen} onClose={() => setIsMethodOpen(false)} />
    </>
  );
}
