import {useCallback, useRef, type ReactNode} from 'react';
import {ScrollView, View, type ViewProps} from 'react-native';
import {layout} from '@constants/theme';
import {RevealContext, type Reveal} from '@hooks/useReveal';

const MARGIN = 28;

interface ScrollerProps extends Pick<ViewProps, 'style' | 'children'> {
  /** Lets a keyboard reach content that has no control of its own. */
  isReadOnly?: boolean;
}

/** Scrolling content that keeps the field being typed in above the keyboard. */
export function Scroller({
  style,
  children,
  isReadOnly,
}: ScrollerProps): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const wanted = useRef<View | null>(null);
  const sight = useRef({top: 0, height: 0});

  const reveal = useCallback<Reveal>(view => {
    wanted.current = view;
    if (!content.current || sight.current.height === 0) {
      return;
    }
    view?.measureLayout(content.current, (_x, y, _width, height) => {
      const {top, height: room} = sight.current;
      const nextTop = Math.max(
        0,
        Math.min(y - MARGIN, Math.max(top, y + height + MARGIN - room)),
      );
      if (nextTop !== top) {
        scrollView.current?.scrollTo({y: nextTop, animated: false});
      }
    });
  }, []);

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={isReadOnly ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.grow}
      scrollEventThrottle={32}
      onScroll={({nativeEvent}) => {
        sight.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({nativeEvent}) => {
        sight.current.height = nativeEvent.layout.height;
        reveal(wanted.current);
      }}>
      <View ref={content} collapsable={false} style={[layout.grow, style]}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}
