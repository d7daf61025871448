import {parseTemplateBody, type Template} from '@keychime/protocol';
import {ScrollView, StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {Card, Highlight, Text} from '../../../shared/ui';
import type {FillForm} from '../model/useFillForm';

type Props = {template: Template; form: FillForm; style?: StyleProp<ViewStyle>};

/** Shows the message as it is filled. An empty blank shows its key; a photo is not part of the text. */
export function MessagePreview({template, form, style}: Props) {
  const isPhotoKey = (key: string) =>
    template.blanks.some(blank => blank.key === key && blank.type === 'photo');
  const segments = parseTemplateBody(template.body).filter(
    segment => segment.kind === 'text' || !isPhotoKey(segment.key),
  );

  return (
    <Card role="group" aria-label={t('fill.message')} style={[styles.card, style]}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Text>
          {segments.map((segment, index) =>
            segment.kind === 'text' ? (
              segment.text
            ) : (
              <Highlight key={index} isInverse={segment.key === form.activeKey}>
                {form.values.get(segment.key) || segment.key}
              </Highlight>
            ),
          )}
        </Text>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({card: {padding: 0}, content: {padding: spacing.lg}});
