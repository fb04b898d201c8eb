import { Component, type ReactNode } from 'react';
import { i18n } from '../../i18n';
import { refreshEverything } from '../../services/api/client';
import { useAppDispatch } from '../../store/hooks';
import { EmptyState, Screen } from '../ui';

class Boundary extends Component<{ onRetry: () => void; children: ReactNode }> {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  retry = () => {
    this.props.onRetry();
    this.setState({ crashed: false });
  };

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen scroll testID="crashed">
        <EmptyState
          icon="bandage-outline"
          tone="danger"
          title={i18n.t('common.crashed.title')}
          message={i18n.t('common.crashed.message')}
          action={{ title: i18n.t('common.retry'), icon: 'refresh', onPress: this.retry }}
        />
      </Screen>
    );
  }
}

/** Around each screen, so that Back and the tabs outlive a crash, and once more around them all. */
export function CrashBoundary({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  // A cached answer may be what the screen could not draw.
  return <Boundary onRetry={() => dispatch(refreshEverything())}>{children}</Boundary>;
}
