import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton, Scroller, Text} from '@components/atoms';
import {Toast} from '@components/molecules';
import {strings} from '@constants/languages';
import {
  LARGE_TYPE_GROWTH,
  layout,
  TAB_BAR_OVERLAP,
  type TypePreset,
} from '@constants/theme';
import {useTheme} from '@hooks/useTheme';
import {pageStyles} from './styles';

interface PageProps extends PropsWithChildren {
  title?: string;
  /** Makes the large two-line header. */
  subtitle?: string;
  leave?: 'back' | 'close';
  action?: ReactNode;
  /** Stays in sight below the content, and above the keyboard. */
  footer?: ReactNode;
  isTab?: boolean;
  /** `reading` is text with no controls; `fixed` is for content that scrolls by itself. */
  body?: 'scrolling' | 'reading' | 'fixed';
}

const LONGEST_LARGE_TITLE = 24;

const presetToFit = (title: string): TypePreset =>
  title.length > LONGEST_LARGE_TITLE ? 'strong' : 'title';

/** The frame of every screen: safe areas, header, keyboard and toast. */
export function Page({
  title,
  subtitle,
  leave,
  action,
  footer,
  isTab,
  body = 'scrolling',
  children,
}: PageProps): ReactNode {
  const {colors} = useTheme();
  const {top, bottom, left, right} = useSafeAreaInsets();
  const navigation = useNavigation();
  const safeArea = {
    paddingTop: Math.max(top, 12),
    paddingBottom: isTab ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };

  return (
    <View style={[layout.fill, safeArea, {backgroundColor: colors.background}]}>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        {(title || leave) && (
          <View style={pageStyles.header}>
            {leave && (
              <View style={pageStyles.leave}>
                <IconButton
                  icon={leave === 'back' ? 'chevron-left' : 'close'}
                  size={28}
                  label={strings.common[leave]}
                  onPress={navigation.goBack}
                />
              </View>
            )}
            <View style={layout.fill}>
              {title && (
                <Text
                  role="heading"
                  preset={subtitle ? 'display' : presetToFit(title)}
                  maxFontSizeMultiplier={LARGE_TYPE_GROWTH}>
                  {title}
                </Text>
              )}
              {subtitle && (
                <Text
                  preset="subtitle"
                  color="muted"
                  maxFontSizeMultiplier={LARGE_TYPE_GROWTH}>
                  {subtitle}
                </Text>
              )}
            </View>
            {action}
          </View>
        )}
        <View style={layout.fill}>
          {body === 'fixed' ? (
            children
          ) : (
            <Scroller
              isReadOnly={body === 'reading'}
              style={[pageStyles.content, isTab && pageStyles.aboveTabBar]}>
              {children}
            </Scroller>
          )}
          <Toast lift={isTab ? TAB_BAR_OVERLAP : 0} />
        </View>
        {footer && <View style={pageStyles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}
