import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {Modal, Portal} from 'react-native-paper';
import {spacing} from '../../config';
import {t} from '../../i18n';
import {Card} from '../layout/Card';
import {Text} from '../Text';
import {useDialogRegistration} from './OverlayHost';

type Props = {title: string; onDismiss(): void; children: ReactNode};

/**
 * A modal card that is open while it is mounted. A portal updates its children one render late, so
 * the state of a text field must live in a component inside the dialog.
 */
export function Dialog({title, onDismiss, children}: Props) {
  const keyboardHeight = useKeyboardState(state => state.height);
  useDialogRegistration();

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.dismissDialog')}
        style={[styles.wrapper, {paddingBottom: keyboardHeight + spacing.gutter}]}
        contentContainerStyle={styles.container}>
        <Card role="dialog" aria-modal aria-label={title} style={styles.card}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {children}
          </ScrollView>
        </Card>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: {padding: spacing.gutter, alignItems: 'center'},
  container: {width: '100%', maxWidth: 420, maxHeight: '100%'},
  card: {padding: 0, flexShrink: 1},
  content: {padding: spacing.gutter, gap: spacing.md},
});
