import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Button} from '@components/atoms';
import {Page, Themed} from '@components/templates';
import {strings} from '@constants/languages';
import {layout, NAVY_THEME} from '@constants/theme';
import {cardFactsOf} from '@domain/items/rescue';
import {useLastKnown} from '@hooks/useLastKnown';
import {useSheet} from '@hooks/useSheet';
import {selectRescuedItem, selectRescuedTotal} from '@store/selectors';
import {useFormat} from '@store/useFormat';
import {useAppState} from '@store/useStore';
import {useAppNavigation} from '../shared/useAppNavigation';
import {CardOnShow} from './partials/CardOnShow';
import {CardToShare} from './partials/CardToShare';
import {UndoSheet} from './partials/UndoSheet';
import {useCelebration, type CelebrationParams} from './useCelebration';

export function Celebration({
  route: {params},
}: StaticScreenProps<CelebrationParams>): ReactNode {
  const navigation = useAppNavigation();
  const format = useFormat();
  const total = useAppState(selectRescuedTotal);
  const rescue = useLastKnown(
    useAppState(state => selectRescuedItem(state, params.rescueId)),
  );
  const {cardToShare, share, isSharing, undo} = useCelebration(params);
  const undoSheet = useSheet();
  if (!rescue) {
    return null;
  }
  const card = {facts: cardFactsOf(rescue), locale: format.locale};

  return (
    <>
      <CardToShare ref={cardToShare} {...card} />
      <Themed theme={NAVY_THEME}>
        <Page
          body="reading"
          title={strings.rescue.praise}
          subtitle={
            total.complete
              ? strings.rescue.soFar(format.money(total))
              : strings.rescue.putToUse
          }
          footer={
            <>
              <Button
                icon="share-variant-outline"
                label={strings.rescue.share}
                disabled={isSharing}
                onPress={share}
              />
              <View style={layout.wrap}>
                <Button
                  look="plain"
                  label={strings.rescue.undo}
                  onPress={params.isNew ? undo : () => undoSheet.open(true)}
                  style={layout.half}
                />
                <Button
                  look="plain"
                  label={strings.common.done}
                  onPress={navigation.goBack}
                  style={layout.half}
                />
              </View>
            </>
          }>
          <CardOnShow {...card} hasConfetti={params.isNew} />
        </Page>
      </Themed>
      <UndoSheet control={undoSheet} rescue={rescue} onConfirm={undo} />
    </>
  );
}
