import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { showToast } from '@/store/toast';
import { sizes } from '@/theme';

const RESEND_DELAY_SECONDS = 30;

/** Measures against the clock, because timers pause while the user reads the SMS in another app. */
function useCountdown(durationSeconds: number) {
  const [startTime, setStartTime] = useState(Date.now);
  const [currentTime, setCurrentTime] = useState(startTime);
  const elapsedSeconds = Math.round(Math.max(0, currentTime - startTime) / 1000);
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setCurrentTime(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);
  return { remainingSeconds, restartCountdown: () => setStartTime(Date.now()) };
}

interface ResendButtonProps {
  onResend: () => Promise<unknown>;
  successMessage?: string;
}

/** Counts down from its mount and from each resend, then offers to call `onResend`. */
export function ResendButton({ onResend, successMessage }: ResendButtonProps) {
  const { t } = useTranslation();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const resendCode = useAction(async () => {
    await onResend();
    restartCountdown();
    showToast(successMessage ?? t('auth.smsCode.resent'));
  });

  if (remainingSeconds > 0) {
    return (
      <View style={styles.countdown}>
        <Text variant="small" color="textSecondary" isCentered style={styles.seconds}>
          {t('auth.smsCode.resendIn', { count: remainingSeconds })}
        </Text>
      </View>
    );
  }
  return (
    <Column gap="sm">
      <Button
        variant="link"
        isCompact
        label={t('auth.smsCode.resend')}
        isLoading={resendCode.isPending}
        onPress={resendCode.runAction}
      />
      <ErrorNotice error={resendCode.error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  seconds: { fontVariant: ['tabular-nums'] },
});
