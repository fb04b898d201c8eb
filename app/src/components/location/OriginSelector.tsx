import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useOrigin } from '../../hooks/useOrigin';
import { Icon, Row, Text, Touchable } from '../ui';
import { OriginSheet } from './OriginSheet';

/** Names where distances are measured from, and lets the person change it. */
export function OriginSelector({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const { origin } = useOrigin();
  const [open, setOpen] = useState(false);
  const place = origin?.label ?? t('addresses.origin.choose');

  return (
    <>
      <Touchable
        label={`${t('addresses.origin.near')}: ${place}`}
        onPress={() => setOpen(true)}
        style={[styles.selector, style]}
      >
        <Text variant="overline" tone="quiet" numberOfLines={1}>
          {t('addresses.origin.near')}
        </Text>
        <Row gap="xxs">
          <Icon
            name={origin?.source === 'device' ? 'navigate' : 'location'}
            size={15}
            tone="link"
          />
          <Text variant="bodyStrong" numberOfLines={1} style={styles.place}>
            {place}
          </Text>
          <Icon name="chevron-down" size={15} tone="secondary" />
        </Row>
      </Touchable>
      <OriginSheet open={open} onClose={() => setOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  selector: { flexShrink: 1, justifyContent: 'center' },
  place: { flexShrink: 1 },
});
