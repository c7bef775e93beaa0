import { useState } from 'react';

/** Returns the width of a view, which is 0 before its first layout, and the view's `onLayout`. */
export default function useLayoutWidth() {
  const [width, setWidth] = useState(0);
  return [width, (event) => setWidth(event.nativeEvent.layout.width)];
}
