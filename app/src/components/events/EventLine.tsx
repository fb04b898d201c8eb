import type { EventSummary } from '@partiu/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { photoUri } from '../../utils/photoUri';
import { radius } from '../../utils/theme';
import { isLargeText, Photo, Row, Stack, Text } from '../ui';

interface Props {
  event: EventSummary;
  overline?: string;
  children: ReactNode;
}

/** A small poster beside the event's name. */
export function EventLine({ event, overline, children }: Props) {
  return (
    <Row gap="sm">
      {!isLargeText() && (
        <Photo uri={photoUri(event.poster, 'card')} icon="musical-notes" style={styles.poster} />
      )}
      <Stack flex gap="xxs">
        {!!overline && (
          <Text variant="overline" tone="link">
            {overline}
          </Text>
        )}
        <Text variant="subheading" numberOfLines={2}>
          {event.name}
        </Text>
        <Row wrap>{children}</Row>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ poster: { width: 64, height: 64, borderRadius: radius.md } });
