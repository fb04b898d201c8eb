import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { space } from '../../utils/theme';
import { Card } from './Card';
import { Row, Stack } from './Stack';
import { useTheme } from './ThemeProvider';
import { Ticket } from './Ticket';

interface Props {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
}

export function Skeleton({ width = '100%', height = 14, radius = 8 }: Props) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      aria-hidden
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.sunken }, pulse]}
    />
  );
}

const lines = (
  <Stack gap="xs">
    <Skeleton width="65%" height={18} />
    <Skeleton width="40%" />
  </Stack>
);

const tileAndLines = (
  <Row gap="sm">
    <Skeleton width={48} height={48} radius={14} />
    <Stack flex>{lines}</Stack>
  </Row>
);

const shapes = {
  row: <Card>{tileAndLines}</Card>,
  ticket: <Ticket stub={lines}>{tileAndLines}</Ticket>,
  card: (
    <Card padding="none" gap="none" style={{ overflow: 'hidden' }}>
      <Skeleton height={170} radius={0} />
      <View style={{ padding: space.md }}>{lines}</View>
    </Card>
  ),
};

export function SkeletonList({ shape, count = 3 }: { shape: keyof typeof shapes; count?: number }) {
  const { t } = useTranslation();
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={t('ui.loading')}
      aria-busy
      gap={shape === 'row' ? 'sm' : 'md'}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index}>{shapes[shape]}</View>
      ))}
    </Stack>
  );
}
