import { useNavigation } from '@react-navigation/native';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { ScanSmileyIcon } from 'phosphor-react-native/src/icons/ScanSmiley';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { WalletIcon } from 'phosphor-react-native/src/icons/Wallet';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useTranslation } from 'react-i18next';
import type { Product } from '@/api/products';
import { Notice } from '@/components/ui/Notice';
import { describeFit } from './describeFit';

const VERDICT_STYLES = {
  match: { tone: 'success', icon: SealCheckIcon },
  mismatch: { tone: 'warning', icon: WarningIcon },
  overBudget: { tone: 'neutral', icon: WalletIcon },
  unknown: { tone: 'accent', icon: ScanSmileyIcon },
} as const;

export function FitNotice({ fit }: Pick<Product, 'fit'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!fit) {
    return (
      <Notice
        tone="neutral"
        icon={ArrowsClockwiseIcon}
        title={t('products.fit.title.outdated')}
        message={t('products.fit.outdated')}
      />
    );
  }
  const { verdict, sentences } = describeFit(t, fit);
  return (
    <Notice
      {...VERDICT_STYLES[verdict]}
      title={t(`products.fit.title.${verdict}`)}
      message={sentences.join(' ')}
      onPress={verdict === 'unknown' ? () => navigation.navigate('AnalysisFlow') : undefined}
    />
  );
}
