import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RoundButton } from '@/components/buttons/RoundButton';
import { Banner } from '@/components/feedback/Banner';
import { Overlay } from '@/components/layout/Overlay';
import { Text } from '@/components/text/Text';
import { SIZE } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';
import { useTapHold } from '@/hooks/useTapHold';
import { t } from '@/locales';
import { SheetScroller } from './SheetScroller';
import { BottomSheet } from './bottom-sheet';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Keeps a swipe from closing the sheet, so that `onClose` can ask first. */
  holdOpen?: boolean;
  /** The main button. It stays in view under the content, and above the keyboard. */
  footer?: ReactNode;
  /** Why the sheet's action failed. It stays in view with the footer. */
  error?: string;
  children: ReactNode;
}

const SLIDE = { duration: 220 };

/** Open for as long as it is rendered. */
export function Sheet({ title, onClose, holdOpen, footer, error, children }: SheetProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const hasFooter = Boolean(footer || error);
  // An error pushes the content up.
  useTapHold(Boolean(error));
  return (
    <Overlay label={title} onClose={onClose}>
      <View style={styles.room}>
        <BottomSheet
          // The library's defaults announce the sheet, its handle and its background as sliders.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          handleComponent={Handle}
          backgroundComponent={Background}
          animationConfigs={SLIDE}
          // Room for dragging past the top would be overflow, which a browser scrolls on focus.
          enableOverDrag={false}
          overDragResistanceFactor={0}
          enablePanDownToClose={!holdOpen}
          topInset={top + 24}
          onClose={onClose}
        >
          <SheetScroller
            style={[styles.content, { paddingBottom: hasFooter ? 8 : bottom + SIZE.padding }]}
          >
            <View style={styles.header}>
              <Text variant="heading" level={2} style={styles.title}>
                {title}
              </Text>
              <RoundButton icon="close" label={t('common.close')} onPress={onClose} />
            </View>
            {children}
          </SheetScroller>
        </BottomSheet>
      </View>
      {hasFooter && (
        <View style={[styles.footer, { paddingBottom: bottom + 12 }]}>
          {error ? <Banner tone="error" text={error} /> : null}
          {footer}
        </View>
      )}
    </Overlay>
  );
}

function Handle() {
  return <View style={useStyles().handle} />;
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

const column = { width: '100%', maxWidth: SIZE.column, alignSelf: 'center' } as const;

const useStyles = paletteStyles((palette) => ({
  room: { ...column, flex: 1, pointerEvents: 'box-none' },
  footer: {
    ...column,
    gap: 8,
    paddingHorizontal: SIZE.margin,
    paddingTop: 8,
    backgroundColor: palette.raised,
  },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: palette.raised,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginVertical: 8,
    borderRadius: SIZE.pill,
    backgroundColor: palette.border,
  },
  content: { gap: SIZE.gap, paddingHorizontal: SIZE.margin, paddingTop: 2 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1, paddingStart: 6 },
}));
