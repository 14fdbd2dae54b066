import { useEffect, useState, type RefObject } from 'react';
import { useWindowDimensions, type View } from 'react-native';

const MEASURE_INTERVAL_MS = 500;
// A scroll view clips its content at the header, whose lower edge is about this far down.
const HEADER_BOTTOM_PT = 110;

/** False while the view is outside the viewport. It polls the position, and needs no scroll event. */
export function useIsInViewport(viewRef: RefObject<View | null>): boolean {
  const windowHeight = useWindowDimensions().height;
  const [isInViewport, setIsInViewport] = useState(true);

  useEffect(() => {
    const timer = setInterval(() => {
      viewRef.current?.measureInWindow((_x, y, _width, height) => {
        const isScrolledPast = y < 0 && y + height <= HEADER_BOTTOM_PT;
        setIsInViewport(!isScrolledPast && y < windowHeight);
      });
    }, MEASURE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [viewRef, windowHeight]);

  return isInViewport;
}
