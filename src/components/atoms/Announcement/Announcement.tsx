import {useEffect, type ReactNode} from 'react';
import {AccessibilityInfo} from 'react-native';
import {Text, type TextProps} from '../Text';

interface AnnouncementProps extends Pick<
  TextProps,
  'color' | 'align' | 'preset'
> {
  text: string | null | undefined;
}

/** An error or a result, shown and also spoken. Draws nothing without text. */
export function Announcement({text, ...props}: AnnouncementProps): ReactNode {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);

  return text ? (
    <Text role="alert" preset="label" color="danger" {...props}>
      {text}
    </Text>
  ) : null;
}
