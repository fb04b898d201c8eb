import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenOutside } from '../../hooks/useOpenOutside';
import { legalPageLink } from '../../utils/outsideLinks';
import { space } from '../../utils/theme';
import { Card, FieldNote, Icon, Row, Text, Touchable } from '../ui';

const BOX = 26;

interface Props {
  accepted: boolean;
  onChange: (accepted: boolean) => void;
  missing: boolean;
}

export function TermsConsent({ accepted, onChange, missing }: Props) {
  const { t } = useTranslation();
  const openOutside = useOpenOutside();
  return (
    <Card gap="none" style={styles.card}>
      <Touchable
        role="checkbox"
        aria-checked={accepted}
        label={t('auth.name.accept')}
        onPress={() => onChange(!accepted)}
      >
        <Row gap="sm" align="flex-start">
          <Icon
            size={BOX}
            name={accepted ? 'checkbox' : 'square-outline'}
            tone={missing ? 'danger' : 'link'}
          />
          <Text flex>{t('auth.name.accept')}</Text>
        </Row>
      </Touchable>
      <View style={styles.indented}>
        <FieldNote error={missing ? t('auth.name.mustAccept') : undefined} />
        <View style={styles.links}>
          {(['terms', 'privacy'] as const).map((page) => (
            <Touchable
              key={page}
              role="link"
              label={t(`auth.name.${page}`)}
              style={styles.link}
              onPress={() => openOutside(legalPageLink(page))}
            >
              <Text variant="captionStrong" tone="link">
                {t(`auth.name.${page}`)}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.xxs },
  indented: { paddingLeft: BOX + space.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  link: { justifyContent: 'center' },
});
