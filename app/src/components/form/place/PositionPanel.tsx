import { isApproximate, type Position, type Precision } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { useOpenOutside } from '../../../hooks/useOpenOutside';
import { mapPinLink } from '../../../utils/outsideLinks';
import { useLocate } from '../../location/useLocate';
import { Button, FieldNote, Notice, Panel } from '../../ui';
import { PastedCoordinates } from './PastedCoordinates';

interface Props {
  /** Guests are routed to a `door`, so only a marked spot is good enough for one. */
  kind: 'address' | 'door';
  position: Position | null;
  precision: Precision;
  onMark: (position: Position) => void;
  /** Why there is no position, or why it should be checked. */
  state?: 'blank' | 'searching' | 'doubtful';
  error?: string;
}

const looks = {
  blank: { tone: 'neutral', icon: 'map-outline' },
  searching: { tone: 'neutral', icon: 'search' },
  missing: { tone: 'warning', icon: 'warning' },
  doubtful: { tone: 'warning', icon: 'warning' },
  approximate: { tone: 'warning', icon: 'radio-button-on' },
  found: { tone: 'success', icon: 'checkmark-circle' },
  marked: { tone: 'success', icon: 'checkmark-circle' },
} as const;

function verdictOf({ kind, position, precision, state }: Props): keyof typeof looks {
  if (state) return state;
  if (!position) return 'missing';
  if (precision === 'device') return 'marked';
  return kind === 'door' || isApproximate(precision) ? 'approximate' : 'found';
}

/** Says how well a place is known, and offers the ways to mark it exactly. */
export function PositionPanel(props: Props) {
  const { kind, position, precision, onMark, error } = props;
  const { t } = useTranslation();
  const openOutside = useOpenOutside();
  const locate = useLocate(onMark, { precise: true });
  const verdict = verdictOf(props);
  const advice = t(`addresses.position.advice.${kind}`);
  const knownTo = t(`addresses.precision.${precision}`, { defaultValue: '' });
  const messages = {
    blank: t('addresses.position.comesFromAddress'),
    searching: t('addresses.position.comesFromAddress'),
    missing: t(`addresses.position.without.${kind}`),
    doubtful: advice,
    approximate: `${knownTo} ${advice}`,
    found: knownTo,
    marked: `${position?.lat.toFixed(5)}, ${position?.lng.toFixed(5)}`,
  };

  return (
    <Panel padded title={t(`addresses.position.heading.${kind}`)}>
      <Notice
        {...looks[verdict]}
        title={t(`addresses.position.${verdict}`)}
        message={messages[verdict]}
      />
      {!!error && <FieldNote error={error} />}
      <Button
        variant="secondary"
        icon="locate"
        title={t('addresses.position.hereNow')}
        loading={locate.busy}
        onPress={locate.run}
      />
      {kind === 'door' && <PastedCoordinates onRead={onMark} />}
      {kind === 'door' && position && (
        <Button
          variant="ghost"
          icon="open-outline"
          title={t('addresses.position.check')}
          onPress={() => openOutside(mapPinLink(position))}
        />
      )}
    </Panel>
  );
}
