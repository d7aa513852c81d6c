import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';

/** While `isWanted`, Android's Back steps back within the screen and does not leave it. */
export function useAndroidBack(isWanted: boolean, stepBack: () => void): void {
  const isListening = useIsFocused() && isWanted && Platform.OS === 'android';
  useEffect(() => {
    if (!isListening) {
      return undefined;
    }
    return BackHandler.addEventListener('hardwareBackPress', () => {
      stepBack();
      return true;
    }).remove;
  }, [isListening, stepBack]);
}
