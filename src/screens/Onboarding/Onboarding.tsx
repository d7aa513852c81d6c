import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, Card, Mark, Text} from '@components/atoms';
import {Page, Themed} from '@components/templates';
import {strings} from '@constants/languages';
import {LARGE_TYPE_GROWTH, NAVY_THEME} from '@constants/theme';
import {useAndroidBack} from '@hooks/useAndroidBack';
import {useTask} from '@hooks/useTask';
import {useActions} from '@store/useStore';
import {useChangeSettings} from '../shared/useChangeSettings';
import {Fitted} from './partials/Fitted';
import {
  PrivacyPicture,
  RemindersPicture,
  TicketsPicture,
} from './partials/pictures';

const PANELS = [
  {words: strings.onboarding.purpose, Picture: TicketsPicture},
  {words: strings.onboarding.privacy, Picture: PrivacyPicture},
  {words: strings.onboarding.reminders, Picture: RemindersPicture},
] as const;

export function Onboarding(): ReactNode {
  const {askForPermission} = useActions();
  const changeSettings = useChangeSettings();
  const [step, setStep] = useState(0);
  const {words, Picture} = PANELS[step] ?? PANELS[0];
  useAndroidBack(step > 0, () => setStep(step - 1));

  const [finish] = useTask(async (shouldAsk: boolean) => {
    if (shouldAsk) {
      await askForPermission();
    }
    await changeSettings({onboarded: true});
  });

  return (
    <Themed theme={NAVY_THEME}>
      <Page
        body="reading"
        footer={
          <>
            <View
              accessible
              role="img"
              aria-label={strings.onboarding.step(step + 1, PANELS.length)}
              style={styles.dots}>
              {PANELS.map((_, index) => (
                <Card
                  key={index}
                  fill={index === step ? 'accent' : 'calmOnBrand'}
                  style={[styles.dot, index === step && styles.currentDot]}
                />
              ))}
            </View>
            {step < PANELS.length - 1 ? (
              <Button
                label={strings.onboarding.next}
                onPress={() => setStep(step + 1)}
              />
            ) : (
              <>
                <Button
                  label={strings.onboarding.allow}
                  onPress={() => finish(true)}
                />
                <Button
                  look="plain"
                  label={strings.onboarding.skip}
                  onPress={() => finish(false)}
                />
              </>
            )}
          </>
        }>
        <View style={styles.brand}>
          <Mark width={30} />
          <Text preset="title" maxFontSizeMultiplier={LARGE_TYPE_GROWTH}>
            {strings.appName}
          </Text>
        </View>
        <Fitted>
          <Picture />
        </Fitted>
        <Text role="heading" aria-live="polite" preset="display">
          {words.lead}
          {'\n'}
          <Text preset="display" color="accent">
            {words.accent}
          </Text>
        </Text>
        <Text preset="lead" color="muted">
          {words.body}
        </Text>
      </Page>
    </Themed>
  );
}

const styles = StyleSheet.create({
  brand: {flexDirection: 'row', alignItems: 'center', gap: 8, marginTop: 20},
  dots: {flexDirection: 'row', gap: 6, marginTop: 8, marginBottom: 16},
  dot: {width: 8, height: 8},
  currentDot: {width: 26},
});
