import { StyleSheet } from 'react-native';
import { useMe } from '../../hooks/useMe';
import { openTab } from '../../navigation/actions';
import { Badge, Touchable } from '../ui';
import { formatPoints } from './formatPoints';

/** The balance, leading to Rewards. Signed out, there is none to show. */
export function PointsPill() {
  const me = useMe();
  if (!me) return null;
  const balance = formatPoints(me.points);
  return (
    <Touchable label={balance} onPress={() => openTab('Rewards')} style={styles.target}>
      <Badge tone="points" icon="sparkles" title={balance} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { justifyContent: 'center' } });
