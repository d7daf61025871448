import type {Blank} from '@keychime/protocol';
import {useRef} from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollViewInstance,
} from 'react-native';
import {spacing} from '../../../shared/config';
import type {FillForm} from '../model/useFillForm';
import {BlankField} from './BlankField';

/** One label and its input. Above a keyboard the message preview shrinks to leave this height. */
const MIN_LIST_HEIGHT = 88;

export function BlankFieldList({blanks, form}: {blanks: Blank[]; form: FillForm}) {
  const {fontScale} = useWindowDimensions();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const fieldOffsetsRef = useRef(new Map<string, number>());

  // The sheet shrinks this list when the keyboard opens, which can hide the focused field.
  function revealActiveField() {
    if (form.activeKey !== undefined) {
      scrollViewRef.current?.scrollTo({
        y: fieldOffsetsRef.current.get(form.activeKey),
        animated: false,
      });
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealActiveField}
      style={[styles.list, blanks.length > 0 && {minHeight: MIN_LIST_HEIGHT * fontScale}]}
      contentContainerStyle={styles.content}>
      {blanks.map(blank => (
        <View
          key={blank.key}
          onLayout={event => fieldOffsetsRef.current.set(blank.key, event.nativeEvent.layout.y)}
          style={styles.field}>
          <BlankField blank={blank} actions={form.actions} {...form.getFieldState(blank)} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: {flex: 1},
  content: {paddingHorizontal: spacing.gutter, paddingBottom: spacing.md},
  field: {paddingTop: spacing.md},
});
