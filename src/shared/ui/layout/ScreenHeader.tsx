import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../../config';
import {t} from '../../i18n';
import {IconButton} from '../controls/IconButton';
import {Text} from '../Text';

export type ScreenHeaderProps = {
  title: string;
  /** Shows a back arrow. */
  onBack?(): void;
  /** Shows a close button. */
  onClose?(): void;
  /** `IconButton`s at the end of the header. */
  actions?: ReactNode;
};

export function ScreenHeader({title, onBack, onClose, actions}: ScreenHeaderProps) {
  return (
    <View style={[styles.header, !onBack && !onClose && styles.headerWithoutButton]}>
      {onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
      {onClose && <IconButton icon="close" label={t('common.close')} onPress={onClose} />}
      <Text role="heading" variant="pageTitle" style={styles.title}>
        {title}
      </Text>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  headerWithoutButton: {paddingLeft: spacing.gutter},
  title: {flex: 1},
});
