import type { ReactElement } from 'react';

import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

export function CompanySkeleton(): ReactElement {
  return (
    <Skeleton className="gap-2.5">
      <SkeletonBlock className="ml-1 mt-1 h-9 w-40" />
      <SkeletonBlock className="ml-1 h-5 w-52" />
      <SkeletonBlock className="h-[270px] rounded-card" />
      <SkeletonBlock className="h-[230px] rounded-card" />
      <SkeletonBlock className="h-[104px] rounded-card" />
    </Skeleton>
  );
}
