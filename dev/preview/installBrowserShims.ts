import {Animated, TextInput} from 'react-native';

// BottomSheetTextInput calls this on blur, and react-native-web does not define it.
Object.assign(TextInput.State, {currentlyFocusedInput: () => document.activeElement});

// BottomSheetTextInput identifies a node through this method, and warns without it.
Object.assign(HTMLElement.prototype, {
  getNativeScrollRef() {
    return this;
  },
});

// Paper always requests the native driver, which a browser does not have.
const createTiming = Animated.timing;
const createJavaScriptTiming: typeof createTiming = (value, config) =>
  createTiming(value, {...config, useNativeDriver: false});
Object.assign(Animated, {timing: createJavaScriptTiming});
