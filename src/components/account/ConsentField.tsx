import { useNavigation } from '@react-navigation/native';
import type { FieldValues, UseControllerProps } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { CheckboxField } from '@/components/ui/CheckboxField';
import { Row } from '@/components/ui/Stack';
import { spacing } from '@/theme';

const DOCUMENTS = ['terms', 'privacy'] as const;

/** The consent checkbox, with links to the documents that it accepts. */
export function ConsentField<Values extends FieldValues>(
  props: UseControllerProps<Values> & { label: string },
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View>
      <CheckboxField {...props} />
      <Row isWrapping style={styles.links}>
        {DOCUMENTS.map((document) => (
          <Button
            key={document}
            variant="link"
            isCompact
            label={t(`auth.fields.${document}`)}
            onPress={() => navigation.navigate('Legal', { document })}
            style={styles.link}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center' },
  link: { paddingHorizontal: spacing.sm },
});
