import { useCallback, useState } from "react";
import type { LayoutChangeEvent } from "react-native";

interface Size {
  width: number;
  height: number;
}

/** Returns a view's size in whole points, which is zero before its first layout, and the view's `onLayout`. */
export function useMeasuredSize(): [size: Size, onLayout: (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    setWidth(Math.floor(layout.width));
    setHeight(Math.floor(layout.height));
  }, []);
  return [{ width, height }, onLayout];
}
