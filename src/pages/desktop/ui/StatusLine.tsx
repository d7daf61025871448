import {StyleSheet, View} from 'react-native';
import {isConnected, useLiveConnection, type PairedDesktop} from '../../../entities/desktop';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {Icon, Text} from '../../../shared/ui';

export function StatusLine({desktop: {id, name}}: {desktop: PairedDesktop}) {
  const {status} = useLiveConnection(id);
  const textKey = isConnected(status) ? 'desktop.encryptedStatusLine' : 'desktop.statusLine';
  return (
    <View style={styles.line}>
      <Icon name={isConnected(status) ? 'lock' : 'monitor'} size={20} color="textSecondary" />
      <Text variant="metadata" color="textSecondary" numberOfLines={2} style={styles.text}>
        {t(textKey, {name, status: t(`desktop.statuses.${status}`)})}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  text: {flex: 1},
});
