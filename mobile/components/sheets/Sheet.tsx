import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RoundButton } from '@/components/buttons/RoundButton';
import { Overlay } from '@/components/layout/Overlay';
import { Text } from '@/components/text/Text';
import { SIZE } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';
import { t } from '@/locales';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Keeps a swipe from closing the sheet, so that `onClose` can ask first. */
  holdOpen?: boolean;
  children: ReactNode;
}

const SLIDE = { duration: 220 };

/** Open for as long as it is rendered. */
export function Sheet({ title, onClose, holdOpen, children }: SheetProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return (
    <Overlay label={title} onClose={onClose}>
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
        keyboardBlurBehavior="restore"
        topInset={top + 24}
        onClose={onClose}
        style={{ marginHorizontal: Math.max(0, (width - SIZE.column) / 2) }}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom: bottom + SIZE.padding }]}>
            <View style={styles.header}>
              <Text variant="heading" level={2} style={styles.title}>
                {title}
              </Text>
              <RoundButton icon="close" label={t('common.close')} onPress={onClose} />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

function Handle() {
  return <View style={useStyles().handle} />;
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

const useStyles = paletteStyles((palette) => ({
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
  title: { flex: 1, paddingLeft: 6 },
}));
