import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';

/** Leaves the screen one render after `exitScreen`, so that `isExiting` can turn off its guard first. */
export function useConfirmedExit() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [isExiting, setIsExiting] = useState(false);

  useEffect(() => {
    // `goBack` removes the top screen, which can be an alarm that opened during a write.
    if (isExiting && isFocused) {
      navigation.goBack();
    }
  }, [isExiting, isFocused, navigation]);

  return {isExiting, exitScreen: () => setIsExiting(true)};
}
