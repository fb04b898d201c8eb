import type { VenueSummary } from '@partiu/contract';
import { Image } from 'expo-image';
import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type FlatListProps } from 'react-native';
import { categoryIcons } from '../../../utils/categoryIcons';
import { photoUri } from '../../../utils/photoUri';
import { motion } from '../../../utils/theme';
import { makeStyles, Photo } from '../../ui';

// The package ships as TypeScript that fails under React 19's types, and an import would compile it.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const { SwiperFlatList } = require('react-native-swiper-flatlist') as {
  SwiperFlatList: ComponentType<FlatListProps<string>>;
};

export function PhotoCarousel({
  venue: { photos, category },
  height,
}: {
  venue: VenueSummary;
  height: number;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const [shown, setShown] = useState(0);
  return (
    <View style={{ height }}>
      {/* The card's picture is already on the phone, and stands in until the large one arrives. */}
      <Photo
        uri={photoUri(photos[0], 'card')}
        icon={categoryIcons[category]}
        style={StyleSheet.absoluteFill}
      />
      {photos.length > 0 && (
        <SwiperFlatList
          data={photos}
          tabIndex={0}
          windowSize={3}
          scrollEventThrottle={50}
          onScroll={({ nativeEvent }) => setShown(Math.round(nativeEvent.contentOffset.x / width))}
          renderItem={({ index }) => (
            <Image
              accessible
              accessibilityLabel={t('discover.venue.photo', {
                number: index + 1,
                total: photos.length,
              })}
              source={{ uri: photoUri(photos[index], 'full') }}
              transition={motion.fast}
              style={{ width, height }}
            />
          )}
        />
      )}
      {photos.length > 1 && (
        <View aria-hidden style={styles.dots}>
          {photos.map((_, index) => (
            <View key={index} style={[styles.dot, index === shown && styles.current]} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  dots: {
    position: 'absolute',
    bottom: radius.xl + space.sm,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 5,
    padding: 6,
    borderRadius: radius.full,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radius.full,
    backgroundColor: colors.onFill,
    opacity: 0.55,
  },
  current: { width: 18, opacity: 1 },
}));
