import type { ReactElement } from "react";
import { ScreenScrollView } from "../../../components/ScreenScrollView";
import { Skeleton } from "../../../components/Skeleton";
import { MIN_TOUCH_SIZE } from "../../../theme/metrics";

export function SeriesSkeleton(): ReactElement {
  return (
    <ScreenScrollView accessible accessibilityLabel="Loading">
      <Skeleton width={150} height={40} />
      <Skeleton width={220} height={16} />
      <Skeleton height={MIN_TOUCH_SIZE} />
      <Skeleton height={330} />
      <Skeleton height={80} />
    </ScreenScrollView>
  );
}
