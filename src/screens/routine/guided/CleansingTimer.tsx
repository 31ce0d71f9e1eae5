import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/adapters/adapters';
import { Button } from '@/components/ui/Button';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const CLEANSING_SECONDS = 30;

/** Counts the half minute of massage. A tap starts it again. */
export function CleansingTimer({ variant }: { variant: 'secondary' | 'translucent' }) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const [remainingSeconds, setRemainingSeconds] = useState<number>();
  useAnnouncement(remainingSeconds === 0 ? t('routine.guided.timerEnded') : undefined);
  useEffect(() => {
    if (remainingSeconds === 0) haptics.play('success');
    if (!remainingSeconds) return;
    const timer = setTimeout(() => setRemainingSeconds(remainingSeconds - 1), 1000);
    return () => clearTimeout(timer);
  }, [remainingSeconds, haptics]);

  function getLabel(): string {
    if (remainingSeconds === undefined)
      return t('routine.guided.startTimer', { seconds: CLEANSING_SECONDS });
    return remainingSeconds > 0
      ? t('routine.guided.remaining', { seconds: remainingSeconds })
      : t('routine.guided.timerEnded');
  }

  return (
    <Button
      variant={variant}
      isCompact
      icon={TimerIcon}
      label={getLabel()}
      onPress={() => setRemainingSeconds(CLEANSING_SECONDS)}
    />
  );
}
