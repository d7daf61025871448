import {Text, TextInput} from 'react-native';
import type {HighlightedTextInputProps} from '../../services';

export function HighlightedTextInput({spans, ...props}: HighlightedTextInputProps) {
  return (
    <TextInput {...props}>
      <Text>
        {spans.map(({text, style}, index) => (
          <Text key={index} style={style}>
            {text}
          </Text>
        ))}
      </Text>
    </TextInput>
  );
}
