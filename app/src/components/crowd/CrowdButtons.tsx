import { crowdLevels, type Crowd } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useManagedVenue } from '../../hooks/useManagedVenue';
import { useGetVenueQuery, useUpdateVenueMutation } from '../../services/api/venues';
import { Card, haptics, Icon, makeStyles, Row, Stack, Text, Touchable, useTheme } from '../ui';
import { crowdLooks } from './crowdLooks';
import { useCrowd } from './useCrowd';

/** Sets the managed venue's crowd level. Tapping the present level says that it still holds. */
export function CrowdButtons() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useTheme();
  const { id } = useManagedVenue();
  const { currentData: venue } = useGetVenueQuery({ id });
  const [updateVenue, sent] = useUpdateVenueMutation();
  const report = useCrowd(venue ?? { crowd: 'normal', crowdUpdatedAt: null });
  const set = useAction((crowd: Crowd) => {
    haptics.tick();
    return updateVenue({ id, crowd }).unwrap().then(haptics.success);
  });
  const chosen = set.busy ? sent.originalArgs?.crowd : report.level && venue?.crowd;

  return (
    <Card>
      <Stack gap="none">
        <Text heading variant="subheading">
          {t('venues.crowd')}
        </Text>
        <Text variant="caption" tone="quiet">
          {venue ? report.age : t('ui.loading')}
        </Text>
      </Stack>
      <Row stacks role="radiogroup" aria-label={t('venues.crowd')} align="stretch">
        {crowdLevels.map((level) => {
          const { icon, tone } = crowdLooks[level];
          const selected = level === chosen;
          const title = t(`discover.crowd.${level}`);
          return (
            <Touchable
              key={level}
              role="radio"
              aria-checked={selected}
              label={title}
              onPress={() => set.run(level)}
              style={[
                styles.level,
                selected && {
                  backgroundColor: tones[tone].background,
                  borderColor: tones[tone].solid,
                },
              ]}
            >
              <Icon name={icon} size={26} color={selected ? tones[tone].text : tones[tone].solid} />
              <Text
                variant="captionStrong"
                align="center"
                tone={selected ? tone : 'secondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  level: {
    flex: 1,
    minHeight: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    padding: space.xxs,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderBottomWidth: 4,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
}));
