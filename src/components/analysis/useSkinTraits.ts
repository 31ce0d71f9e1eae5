import { useAccount } from '@/api/account';
import type { Analysis } from '@/api/analysis';

export type SkinTraits = Pick<Analysis, 'skinType' | 'skinTypeSource' | 'tone' | 'toneSource'>;

/** The user's current type and tone. `analysis` supplies them until the account has them. */
export function useSkinTraits(analysis: SkinTraits): SkinTraits {
  const skin = useAccount().data?.skin;
  return {
    skinType: skin?.skinType ?? analysis.skinType,
    skinTypeSource: skin?.skinTypeSource ?? analysis.skinTypeSource,
    tone: skin?.tone ?? analysis.tone,
    toneSource: skin?.toneSource ?? analysis.toneSource,
  };
}
