import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useTheme } from './ThemeProvider';

const STARS = [
  [34, 34],
  [72, 20],
  [108, 42],
  [214, 22],
  [296, 70],
  [236, 52],
  [20, 72],
] as const;
const BULBS = [
  [12, 108],
  [34, 114],
  [56, 113],
  [78, 106],
  [242, 106],
  [264, 113],
  [286, 114],
  [308, 108],
] as const;
const STRIPES = [0, 1, 2, 3, 4, 5, 6];

function PavementTable({ x }: { x: number }) {
  const { art, colors } = useTheme();
  return (
    <G transform={`translate(${x} 172)`}>
      <Path d="M-13 0h26M0 0v23m-7 0H7" stroke={art.wall} strokeWidth={3.5} strokeLinecap="round" />
      <Path
        d="M-29-6v29m0-13h11v13M29-6v29m0-13H18v13"
        fill="none"
        stroke={colors.star}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M-9-11h6l-1 9h-4Z" fill={art.lamp} />
      <Path d="M2-2v-10l2-3v-5h2v5l2 3v10Z" fill={colors.points} />
    </G>
  );
}

function CornerBar() {
  const { art, colors, gradients } = useTheme();
  return (
    <G>
      <Rect x={94} y={90} width={132} height={106} fill={art.wall} />
      <Rect x={88} y={84} width={144} height={10} rx={4} fill={colors.onFill} />
      <Rect x={106} y={126} width={64} height={50} rx={5} fill={art.lamp} />
      <G fill={art.street}>
        <Circle cx={123} cy={153} r={6} />
        <Circle cx={153} cy={153} r={6} />
        <Path d="M112 176v-4a11 11 0 0 1 22 0v4Zm30 0v-4a11 11 0 0 1 22 0v4Z" />
      </G>
      <Path d="m133 155 4 1-2 8-3-1Zm10 0-4 1 2 8 3-1Z" fill={colors.points} />
      <Rect x={103} y={174} width={70} height={5} rx={2.5} fill={colors.points} />
      <Rect x={182} y={126} width={32} height={70} fill={gradients.primary[0]} />
      <Rect x={188} y={142} width={20} height={22} rx={3} fill={art.lamp} />
      <Circle cx={188} cy={173} r={2} fill={art.lamp} />
      {STRIPES.map((stripe) => (
        <Path
          key={stripe}
          d={`M${97 + stripe * 18} 102h18L${105 + stripe * 22} 124a11 10 0 0 1-22 0Z`}
          fill={stripe % 2 ? colors.onFill : colors.points}
        />
      ))}
      <Circle cx={160} cy={42} r={30} fill={colors.onFill} opacity={0.1} />
      <Path d="M160 76c-9-11-20-21-20-34a20 20 0 0 1 40 0c0 13-11 23-20 34Z" fill={colors.points} />
      <Circle cx={160} cy={42} r={8} fill={colors.onFill} />
    </G>
  );
}

/** A corner bar at dusk, with hills behind it and a wave-patterned pavement in front. */
export function WelcomeArt({ height = 240 }: { height?: number }) {
  const { art, colors } = useTheme();
  const id = useId();
  return (
    <View aria-hidden style={{ alignSelf: 'stretch', height }}>
      <Svg width="100%" height="100%" viewBox="0 0 320 240">
        <Defs>
          <LinearGradient id={`${id}sky`} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={art.sky[0]} />
            <Stop offset={0.7} stopColor={art.sky[1]} />
          </LinearGradient>
          <ClipPath id={`${id}frame`}>
            <Rect width={320} height={240} rx={28} />
          </ClipPath>
        </Defs>
        <G clipPath={`url(#${id}frame)`}>
          <Rect width={320} height={240} fill={`url(#${id}sky)`} />
          {STARS.map(([x, y]) => (
            <Circle key={x} cx={x} cy={y} r={1.4} fill={colors.onFill} opacity={0.8} />
          ))}
          <Path d="M272 22a15 15 0 1 0 15 21 13 13 0 0 1-15-21Z" fill={art.lamp} />
          <Path
            d="M0 150c18-4 22-66 48-66s26 54 56 62l112 6c20 0 20-24 36-24 12 0 14 10 20 6 8-6 8-52 26-52 12 0 16 24 22 40v78H0Z"
            fill={art.skyline}
          />
          <Path
            d="M0 98q46 26 92-5m136 0q46 31 92 5"
            fill="none"
            stroke={art.street}
            strokeWidth={1.2}
          />
          {BULBS.map(([x, y]) => (
            <G key={x} fill={art.lamp}>
              <Circle cx={x} cy={y} r={8} opacity={0.22} />
              <Circle cx={x} cy={y} r={3.5} />
            </G>
          ))}
          <Rect y={196} width={320} height={44} fill={art.street} />
          {[211, 228].map((y) => (
            <Path
              key={y}
              d={`M-8 ${y}q14-10 28 0${'t28 0'.repeat(11)}`}
              fill="none"
              stroke={colors.onFill}
              strokeWidth={6}
              opacity={0.16}
            />
          ))}
          <CornerBar />
          <PavementTable x={48} />
          <PavementTable x={272} />
        </G>
      </Svg>
    </View>
  );
}
