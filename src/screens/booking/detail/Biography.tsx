import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

/** A longer text starts collapsed, so that the slots stay near the top. */
const MAX_EXPANDED_LENGTH = 200;
const COLLAPSED_LINE_COUNT = 3;

export function Biography({ text }: { text: string }) {
  const { t } = useTranslation();
  const [isOpened, setIsOpened] = useState(false);
  const isExpanded = isOpened || text.length <= MAX_EXPANDED_LENGTH;
  return (
    <Column>
      <Text variant="small" numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
        {text}
      </Text>
      {!isExpanded && (
        <Button
          variant="link"
          isCompact
          label={t('booking.detail.readMore')}
          onPress={() => setIsOpened(true)}
          style={styles.button}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', marginLeft: -spacing.sm } });
