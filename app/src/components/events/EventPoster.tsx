import type { EventSummary } from '@partiu/contract';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { photoUri } from '../../utils/photoUri';
import { radius } from '../../utils/theme';
import { Photo, Sheet, Touchable } from '../ui';

/** The hero crops a poster, which often has words to its edges, so a tap shows all of it. */
export function EventPoster({ event: { name, poster } }: { event: EventSummary }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [aspectRatio, setAspectRatio] = useState(1);
  // The card's picture is on the phone already, and shows until the large one covers it.
  const small = <Photo uri={photoUri(poster, 'card')} icon="musical-notes" style={styles.fill} />;
  if (!poster) return small;

  const large = { uri: photoUri(poster, 'full') };
  return (
    <>
      <Touchable label={t('events.page.poster')} onPress={() => setOpen(true)} style={styles.fill}>
        {small}
        <Image
          source={large}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        />
      </Touchable>
      <Sheet open={open} onClose={() => setOpen(false)} title={name}>
        <Image source={large} accessibilityLabel={name} style={[styles.whole, { aspectRatio }]} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  whole: { width: '100%', borderRadius: radius.md },
});
