import { NotFoundState } from '../../components/shell/NotFoundState';
import { Screen } from '../../components/ui';

export function NotFoundScreen() {
  return (
    <Screen scroll>
      <NotFoundState />
    </Screen>
  );
}
