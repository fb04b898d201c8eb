import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { Gradient } from './Gradient';
import { useTheme } from './ThemeProvider';

function Blob({ color, ...circle }: { color: string; cx: string; cy: number; r: number }) {
  const id = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={id}>
          <Stop offset={0} stopColor={color} stopOpacity={0.5} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle {...circle} fill={`url(#${id})`} />
    </>
  );
}

export function Backdrop({ kind }: { kind: 'wash' | 'blobs' }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.area}>
      {kind === 'wash' ? (
        <Gradient vertical name="wash" style={StyleSheet.absoluteFill} />
      ) : (
        <Svg width="100%" height="100%">
          <Blob color={colors.blobBlue} cx="5%" cy={40} r={260} />
          <Blob color={colors.blobViolet} cx="100%" cy={190} r={230} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', top: 0, left: 0, right: 0, height: 420, pointerEvents: 'none' },
});
