import {useRef, type RefObject} from 'react';
import type {View} from 'react-native';
import {captureRef} from 'react-native-view-shot';
import {strings} from '@constants/languages';
import {useTask} from '@hooks/useTask';
import {useShowToast} from '@hooks/useToast';
import {useServices} from '@services/services';
import {useActions} from '@store/useStore';
import {useAppNavigation} from '../shared/useAppNavigation';

export type CelebrationParams = {
  rescueId: string;
  /** False for an earlier rescue, opened from the list. */
  isNew: boolean;
};

interface CelebrationState {
  cardToShare: RefObject<View | null>;
  share(): void;
  isSharing: boolean;
  undo(): void;
}

export function useCelebration({
  rescueId,
  isNew,
}: CelebrationParams): CelebrationState {
  const navigation = useAppNavigation();
  const {files} = useServices();
  const {undoRescue} = useActions();
  const showToast = useShowToast();
  const cardToShare = useRef<View>(null);

  const [share, isSharing] = useTask(async () => {
    showToast(null);
    try {
      const png = await captureRef(cardToShare, {
        format: 'png',
        result: 'base64',
      });
      await files.sharePng('goodthru-rescued.png', png);
    } catch {
      showToast({text: strings.rescue.shareFailed});
    }
  });

  const [undo] = useTask(async () => {
    const outcome = await undoRescue(rescueId, {onTheSpot: isNew});
    if (outcome.ok) {
      showToast({text: strings.rescue.undone});
      navigation.goBack();
    } else if (outcome.problem === 'limit') {
      navigation.navigate('Paywall');
    } else if (outcome.problem === 'notSaved') {
      showToast({text: strings.common.notSaved});
    }
  });

  return {cardToShare, share, isSharing, undo};
}
