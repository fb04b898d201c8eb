import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../utils/theme';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { useInTabs } from './useTabBarClearance';

export interface TopBarProps {
  /** Replaces going back in the navigator; `null` hides the button. */
  onBack?: (() => void) | null;
  actions?: ReactNode;
}

export function TopBar({ onBack, actions, children }: TopBarProps & { children: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  const inTabs = useInTabs();
  const pop = !inTabs && navigation?.canGoBack() ? () => navigation.goBack() : null;
  const back = onBack === undefined ? pop : onBack;
  return (
    <Row style={styles.bar}>
      {back && <IconButton icon="chevron-back" label={t('ui.back')} onPress={back} />}
      <View style={styles.middle}>{children}</View>
      {!!actions && <Row gap="xxs">{actions}</Row>}
    </Row>
  );
}

// An icon button's face is 2 points inside its target, and should line up with the gutter.
const styles = StyleSheet.create({
  bar: {
    minHeight: layout.topBar,
    paddingHorizontal: layout.gutter - 2,
    paddingVertical: space.xs,
    pointerEvents: 'box-none',
  },
  middle: { flex: 1, paddingHorizontal: 2, pointerEvents: 'box-none' },
});
