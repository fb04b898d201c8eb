import type { ReactNode } from 'react';
import { radius } from '../../utils/theme';
import { HeroList } from './HeroList';
import { Skeleton } from './Skeleton';
import { Stack } from './Stack';

interface Props {
  heroHeight?: number;
  /** The shapes of what follows the title. */
  children: ReactNode;
}

/** A whole screen that stands in for a `HeroList`, so that nothing moves when the page arrives. */
export function HeroSkeleton({ heroHeight, children }: Props) {
  return (
    <HeroList
      title=""
      heroHeight={heroHeight}
      hero={<Skeleton height="100%" radius={0} />}
      header={
        <>
          <Stack gap="sm">
            <Skeleton width="40%" />
            <Skeleton width="75%" height={28} />
          </Stack>
          {children}
        </>
      }
      footer={<Skeleton height={56} radius={radius.md} />}
      data={[]}
      renderItem={() => null}
    />
  );
}
