import {Platform} from 'react-native';

export const ANDROID_12 = 31;
export const ANDROID_13 = 33;

export const isAndroidFrom = (apiLevel: number): boolean =>
  Platform.OS === 'android' && Platform.Version >= apiLevel;
