import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {Button, Chip, Text, type IconName} from '@components/atoms';
import {Row} from '@components/molecules';
import {Sheet} from '@components/organisms';
import {strings} from '@constants/languages';
import {useSheet} from '@hooks/useSheet';

interface Offer {
  title: string;
  /** The words around it, when it comes from the email. */
  excerpt?: string;
  onChoose(): void;
}

interface EditableChipProps extends PropsWithChildren {
  name: string;
  icon: IconName;
  text: string;
  isDoubtful?: boolean;
  offers: Offer[];
}

/** A chip that opens what else was found. Its children let the holder enter their own. */
export function EditableChip({
  name,
  isDoubtful,
  offers,
  children,
  ...chip
}: EditableChipProps): ReactNode {
  const sheet = useSheet();
  return (
    <>
      <Chip
        {...chip}
        name={name}
        look={isDoubtful ? 'doubtful' : 'found'}
        onPress={() => sheet.open(true)}
      />
      <Sheet control={sheet} title={name}>
        {children}
        <View>
          {offers.some(offer => offer.excerpt) && (
            <Text preset="label" color="muted">
              {strings.paste.inThisEmail}
            </Text>
          )}
          {offers.map(({title, excerpt, onChoose}, index) => (
            <Row
              key={index}
              isBold
              title={title}
              detail={excerpt}
              onPress={() => sheet.closeThen(onChoose)}
            />
          ))}
        </View>
        <Button label={strings.common.done} onPress={sheet.close} />
      </Sheet>
    </>
  );
}
