import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Announcement, Button, Icon, Text, Tappable} from '@components/atoms';
import {TextField} from '@components/molecules';
import {Page} from '@components/templates';
import {strings} from '@constants/languages';
import {layout} from '@constants/theme';
import {FoundChips} from './partials/FoundChips';
import {usePasteEmail} from './usePasteEmail';

export function PasteEmail(): ReactNode {
  const {
    text,
    changeText,
    error,
    paste,
    read,
    reading,
    changePicks,
    keepsText,
    toggleKeepsText,
    isNoteCut,
    accept,
  } = usePasteEmail();

  return (
    <Page
      leave="back"
      title={strings.paste.title}
      footer={
        <>
          <View style={[layout.centre, styles.promise]}>
            <Icon name="shield-lock-outline" size={16} color="muted" />
            <Text preset="caption" color="muted" style={layout.shrink}>
              {strings.paste.staysHere}
            </Text>
          </View>
          {reading && (
            <Button
              label={strings.paste.accept}
              onPress={() => accept(reading.picks)}
            />
          )}
        </>
      }>
      <TextField
        hideLabel
        label={strings.paste.text}
        placeholder={strings.paste.textHint}
        height={240}
        autoCorrect={false}
        spellCheck={false}
        value={text}
        error={error}
        onChangeText={changeText}
      />
      <View style={layout.wrap}>
        <Button
          look="outline"
          icon="content-paste"
          label={strings.paste.paste}
          onPress={paste}
          style={layout.half}
        />
        <Button
          look="outline"
          icon="text-search"
          label={strings.paste.extract}
          onPress={read}
          style={layout.half}
        />
      </View>
      {reading && <FoundChips {...reading} onChange={changePicks} />}
      <Tappable
        role="checkbox"
        aria-checked={keepsText}
        label={strings.paste.saveAsNote}
        onPress={toggleKeepsText}
        style={layout.row}>
        <Icon
          name={keepsText ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={24}
          color={keepsText ? 'link' : 'muted'}
        />
        <Text style={layout.shrink}>{strings.paste.saveAsNote}</Text>
      </Tappable>
      <Announcement
        color="urgent"
        text={isNoteCut ? strings.paste.noteCut : null}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  promise: {flexDirection: 'row', gap: 6},
});
