import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';

/** Leaves the screen one render after `exitScreen`, so that `isExiting` can turn off its guard first. */
export function useConfirmedExit() {
  const navigation = useNavigation();
  const [isExiting, setIsExiting] = useState(false);
  useEffect(() => {
    if (isExiting) {
      navigation.goBack();
    }
  }, [isExiting, navigation]);
  return {isExiting, exitScreen: () => setIsExiting(true)};
}
