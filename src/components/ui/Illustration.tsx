import { useWindowDimensions } from 'react-native';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { Drawing } from './Drawing';
import { SCENE_VIEW_BOX, Sill } from './illustrations/parts/backdrops';
import { type IllustrationSubject, SCENES } from './illustrations/subjects';

const WIDTHS = {
  small: { short: 100, tall: 136 },
  large: { short: 150, tall: 240 },
};

/** Above this font scale, an illustration shrinks no further. */
const MAX_FONT_SCALE = 1.6;

interface IllustrationProps {
  subject: IllustrationSubject;
  /** `small` goes beside a title, and `large` above one. */
  size?: keyof typeof WIDTHS;
}

/** A decorative scene. It shrinks on a short screen and as the system text grows. */
export function Illustration({ subject, size = 'large' }: IllustrationProps) {
  const Scene = SCENES[subject];
  const baseWidth = WIDTHS[size][useIsShortScreen() ? 'short' : 'tall'];
  const fontScale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
  return (
    <Drawing viewBox={SCENE_VIEW_BOX} width={Math.round(baseWidth / fontScale)}>
      <Sill>
        <Scene />
      </Sill>
    </Drawing>
  );
}
