import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { View } from 'react-native';
import { makeStyles } from './ThemeProvider';

// The library's own ground and handle announce themselves in English, as sliders.

export function SheetGround({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().ground]} />;
}

export function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  ground: {
    // Runs on below the sheet, so that no gap shows while it resizes or the keyboard moves.
    bottom: -400,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    marginBottom: space.xxs,
    borderRadius: radius.full,
    backgroundColor: colors.edge,
  },
}));
