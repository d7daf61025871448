import {Image, StyleSheet} from 'react-native';
import {t} from '../../../shared/i18n';
import type {SharedContent} from '../../../shared/services';
import {Card, Stack, Text} from '../../../shared/ui';

/** More characters than the visible lines can show. */
const EXCERPT_LENGTH = 500;

export function SharedContentCard({content: {text, imageUri}}: {content: SharedContent}) {
  return (
    <Card>
      <Stack>
        {imageUri ? (
          <Image
            accessible
            accessibilityIgnoresInvertColors
            aria-label={t('transfer.share.received.image')}
            source={{uri: imageUri}}
            resizeMode="contain"
            style={styles.image}
          />
        ) : null}
        {text ? <Text numberOfLines={4}>{text.slice(0, EXCERPT_LENGTH)}</Text> : null}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({image: {height: 160}});
