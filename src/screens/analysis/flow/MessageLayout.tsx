import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { CloseButton } from '@/components/ui/CloseButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { PageTitle } from '@/components/ui/Headers';
import type { IllustrationSubject } from '@/components/ui/illustrations/subjects';
import { Screen } from '@/components/ui/Screen';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';

export interface MessageContent {
  subject: IllustrationSubject;
  title: string;
  message: string;
}

interface MessageLayoutProps extends MessageContent {
  footer?: ReactNode;
  children?: ReactNode;
}

/** The layout of a step that shows an error and its recovery actions. */
export function MessageLayout({ footer, ...content }: MessageLayoutProps) {
  // The step replaces the content of the same screen, which a screen reader does not announce.
  useEffect(() => AccessibilityInfo.announceForAccessibility(content.message), [content.message]);

  // On a short screen, the illustration would push the tips and options out of view.
  const isCompact = useIsShortScreen() && content.children !== undefined;

  return (
    <Screen header={<CloseButton />} footer={footer}>
      {isCompact ? (
        <>
          <PageTitle title={content.title} description={content.message} />
          {content.children}
        </>
      ) : (
        <EmptyState {...content} />
      )}
    </Screen>
  );
}
