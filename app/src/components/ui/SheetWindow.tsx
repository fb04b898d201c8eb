import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { motion, space } from '../../utils/theme';
import { IconButton } from './IconButton';
import { SheetGround, SheetHandle } from './SheetChrome';
import { SheetModal } from './SheetModal';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { makeStyles } from './ThemeProvider';
import { useSheetPresence } from './useSheetPresence';

const SLIDE = { duration: motion.fast, easing: Easing.out(Easing.cubic) };

export interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** For content that is itself dragged up and down, such as a time wheel. */
  dragsByHandleOnly?: boolean;
  children?: ReactNode;
}

type Props = SheetProps & { overlay?: ReactNode };

/** A sheet belongs to the one below it, so it goes at once when that one starts to slide out. */
const SheetBelowStays = createContext(true);

export function SheetWindow(props: Props) {
  const mounted = useSheetPresence(props.open);
  // A closing sheet keeps its last content, although its owner has usually dropped the data.
  const lastOpen = useRef(props);
  useEffect(() => {
    if (props.open) lastOpen.current = props;
  });
  if (!mounted || !use(SheetBelowStays)) return null;
  return (
    <SheetBelowStays value={props.open}>
      <MountedSheet {...(props.open ? props : lastOpen.current)} open={props.open} />
    </SheetBelowStays>
  );
}

function MountedSheet({
  open,
  onClose,
  title,
  subtitle,
  dragsByHandleOnly,
  overlay,
  children,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const [down, setDown] = useState(false);
  const position = useSharedValue(-1);
  const dim = useAnimatedStyle(() => ({
    opacity: interpolate(position.get(), [-1, 0], [0, 1], 'clamp'),
  }));

  // The owner decides: a sheet that was dragged down comes back if it is still `open`.
  useEffect(() => {
    if (!open) {
      sheet.current?.close();
      setDown(true);
    } else if (down) {
      sheet.current?.expand();
      setDown(false);
    }
  }, [open, down]);

  function askToClose() {
    if (open) onClose();
  }

  return (
    <SheetModal title={title} onRequestClose={askToClose}>
      <GestureHandlerRootView
        aria-hidden={!open}
        onAccessibilityEscape={askToClose}
        style={styles.fill}
      >
        <Animated.View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={askToClose}
          style={[StyleSheet.absoluteFill, styles.scrim, dim]}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.passThrough}>
          <View style={styles.passThrough}>
            <BottomSheet
              ref={sheet}
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              // Leaves the frame unclipped: focus would scroll a clipped one out of place.
              detached
              enableOverDrag={false}
              enablePanDownToClose
              enableContentPanningGesture={!dragsByHandleOnly}
              topInset={insets.top + space.xl}
              animatedIndex={position}
              animationConfigs={SLIDE}
              backgroundComponent={SheetGround}
              handleComponent={SheetHandle}
              onClose={() => {
                askToClose();
                setDown(true);
              }}
            >
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <Stack
                  gap="md"
                  style={[styles.content, { paddingBottom: insets.bottom + space.lg }]}
                >
                  <View>
                    <Row align="flex-start" style={styles.header}>
                      <Text heading flex variant="heading" style={styles.title}>
                        {title}
                      </Text>
                      <IconButton
                        variant="plain"
                        icon="close"
                        tone="secondary"
                        label={t('ui.close')}
                        onPress={askToClose}
                      />
                    </Row>
                    {!!subtitle && <Text tone="secondary">{subtitle}</Text>}
                  </View>
                  {children}
                </Stack>
              </BottomSheetScrollView>
            </BottomSheet>
          </View>
        </KeyboardAvoidingView>
        {/* While it slides out, a cover stops a second tap on its buttons. */}
        {open ? overlay : <View collapsable={false} style={StyleSheet.absoluteFill} />}
      </GestureHandlerRootView>
    </SheetModal>
  );
}

const useStyles = makeStyles(({ colors, layout }) => ({
  fill: { flex: 1 },
  passThrough: { flex: 1, pointerEvents: 'box-none' },
  scrim: { backgroundColor: colors.scrim },
  content: { paddingHorizontal: layout.gutter, paddingTop: 2 },
  header: { marginRight: -space.sm },
  title: { paddingVertical: 9 },
}));
