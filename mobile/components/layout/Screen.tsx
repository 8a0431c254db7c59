import { useState } from 'react';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';
import { SCROLLER } from '@/services/display/scrolling';
import { ScreenHeader } from './ScreenHeader';
import type { ScreenHeaderProps } from './ScreenHeader';
import { KeyboardAwareScrollView, KeyboardStickyView } from './phone-views';

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** `false` for content that scrolls by itself, such as a list. It then sets its own margins. */
  scroll?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

const ROOM_UNDER_FIELD = 56;

export function Screen({ children, footer, scroll = true, scrollRef, ...header }: ScreenProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <SafeAreaView role="main" style={styles.page}>
      <View style={styles.column}>
        {(header.title || header.back !== false) && <ScreenHeader {...header} />}
        {scroll ? (
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={footerHeight + ROOM_UNDER_FIELD}
            keyboardShouldPersistTaps="handled"
            style={SCROLLER.frame}
            contentContainerStyle={styles.content}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
        {footer && (
          <KeyboardStickyView
            offset={{ opened: bottom }}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            <View style={styles.footer}>{footer}</View>
          </KeyboardStickyView>
        )}
      </View>
    </SafeAreaView>
  );
}

const useStyles = paletteStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.background },
  column: { flex: 1, width: '100%', maxWidth: SIZE.column, alignSelf: 'center' },
  content: {
    ...SCROLLER.content,
    gap: SIZE.gap,
    paddingHorizontal: SIZE.margin,
    paddingTop: 4,
    paddingBottom: 24,
  },
  footer: {
    gap: 8,
    paddingHorizontal: SIZE.margin,
    paddingTop: 8,
    paddingBottom: 12,
    backgroundColor: palette.background,
  },
}));
