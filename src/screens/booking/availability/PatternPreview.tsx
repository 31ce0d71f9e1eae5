import { useTranslation } from 'react-i18next';
import { ApiError } from '@/api/errors';
import { type SlotPattern, useSlotPatternPreview } from '@/api/professionalArea';
import type { Schemas } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { InlineQueryView } from '@/components/ui/InlineQueryView';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import { formatDate } from '@/formatting/dates';
import { formatList } from '@/formatting/lists';
import { capitalize } from '@/formatting/text';
import { formatWeekday } from '../formatWeekday';

const SHOWN_OVERLAP_DATE_COUNT = 4;
const SKIP_REASONS = ['duplicateCount', 'blockedCount', 'pastCount'] as const;

function PatternSummary({
  pattern,
  result,
}: {
  pattern: SlotPattern;
  result: Schemas['SlotPatternResult'];
}) {
  const { t } = useTranslation();
  const { createdCount, overlapCount, overlapDates, dates, times } = result;
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  const overlapDays = overlapDates
    .slice(0, SHOWN_OVERLAP_DATE_COUNT)
    .map((date) => formatDate(date, 'shortDay'));
  if (overlapDates.length > SHOWN_OVERLAP_DATE_COUNT)
    overlapDays.push(t('booking.professionalArea.slots.otherDays'));
  const skipped = SKIP_REASONS.filter((reason) => result[reason] > 0).map((reason) =>
    t(`booking.professionalArea.slots.${reason}`, { count: result[reason] }),
  );

  return (
    <>
      <Column gap="xs">
        <Heading>{t('booking.professionalArea.slots.newCount', { count: createdCount })}</Heading>
        {firstDate && lastDate && (
          <Text variant="small" color="textSecondary">
            {t('booking.professionalArea.slots.previewRange', {
              weekdays: capitalize(formatList(t, pattern.weekdays.map(formatWeekday))),
              from: formatDate(firstDate, 'day'),
              to: formatDate(lastDate, 'day'),
              minutes: pattern.minutes,
            })}
          </Text>
        )}
      </Column>
      <Row isWrapping gap="xs">
        {times.map((time) => (
          <Badge key={time} tone="accent" label={time} />
        ))}
      </Row>
      {overlapCount > 0 && (
        <Notice
          tone="warning"
          message={t('booking.professionalArea.slots.overlapCount', {
            count: overlapCount,
            days: formatList(t, overlapDays),
          })}
        />
      )}
      {skipped.length > 0 && <Notice tone="neutral" message={skipped.join(' ')} />}
    </>
  );
}

interface PatternPreviewProps {
  pattern: SlotPattern;
  isSaving: boolean;
  error: unknown;
  onSave: () => void;
  onEdit: () => void;
}

/** What saving `pattern` would add and skip, as the server computes it. */
export function PatternPreview({ pattern, isSaving, error, onSave, onEdit }: PatternPreviewProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'booking.professionalArea.slots' });
  const query = useSlotPatternPreview(pattern);
  const count = query.data?.createdCount ?? 0;
  const isPatternRejected = query.error instanceof ApiError && query.error.statusCode === 422;
  return (
    <>
      {isPatternRejected ? (
        <ErrorNotice error={query.error} />
      ) : (
        <InlineQueryView query={query} skeletonHeight={180}>
          {(result) => <PatternSummary pattern={pattern} result={result} />}
        </InlineQueryView>
      )}
      <ErrorNotice error={error} />
      <Column gap="sm">
        {count > 0 && <Button label={t('save', { count })} isLoading={isSaving} onPress={onSave} />}
        <Button variant="secondary" label={t('edit')} onPress={onEdit} />
      </Column>
    </>
  );
}
