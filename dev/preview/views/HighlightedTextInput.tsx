import {StyleSheet, Text, TextInput, View, type TextStyle} from 'react-native';
import type {HighlightedTextInputProps} from '../../../src/shared/services';

/** A textarea cannot style ranges, so a transparent one lies above a styled copy of its text. */
export function HighlightedTextInput({spans, style, ...props}: HighlightedTextInputProps) {
  const caretStyle = {caretColor: props.cursorColor} as TextStyle;
  return (
    <View>
      <Text aria-hidden style={style}>
        {spans.map((span, index) => (
          <Text key={index} style={span.style}>
            {span.text}
          </Text>
        ))}{' '}
      </Text>
      <TextInput
        {...props}
        value={spans.map(({text}) => text).join('')}
        style={[style, StyleSheet.absoluteFill, styles.input, caretStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({input: {width: '100%', height: '100%', color: 'transparent'}});
