import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** The line under a field: its error when it has one, or else its hint. */
export function FieldNote({ error, hint }: { error?: string; hint?: string }) {
  useAnnouncement(error);
  if (error) {
    return (
      <Row gap="xxs" align="flex-start" role="alert" accessible>
        <Icon name="alert-circle" size={16} tone="danger" />
        <Text variant="caption" tone="danger">
          {error}
        </Text>
      </Row>
    );
  }
  return hint ? (
    <Text variant="caption" tone="quiet">
      {hint}
    </Text>
  ) : null;
}
