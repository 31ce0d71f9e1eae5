import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { Skeleton, SkeletonBlock } from './Skeleton';
import { Column } from './Stack';

interface InlineQueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeletonHeight: number;
  children: (data: Data) => ReactNode;
}

/** `QueryView` for one section of a screen: its error does not replace the other sections. */
export function InlineQueryView<Data>({
  query,
  skeletonHeight,
  children,
}: InlineQueryViewProps<Data>) {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (query.error) {
    return (
      <Column gap="sm">
        <ErrorNotice error={query.error} />
        <Button variant="secondary" isCompact label={t('common.retry')} onPress={query.refetch} />
      </Column>
    );
  }
  return (
    <Skeleton>
      <SkeletonBlock height={skeletonHeight} />
    </Skeleton>
  );
}
