import { useRef, useState, type RefObject } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

const CONTROLS = 'input,select,textarea,[tabindex="0"]';

/** A keyboard scrolls whatever holds its focus, so an area with no controls takes it itself. */
export function KeyboardAwareScroll({
  ref,
  ...props
}: ScrollViewProps & { ref?: RefObject<ScrollView | null> }) {
  const own = useRef<ScrollView>(null);
  const scroll = ref ?? own;
  const [hasControls, setHasControls] = useState(true);
  const look = () => {
    const area: HTMLElement | undefined = scroll.current?.getScrollableNode();
    setHasControls(Boolean(area?.querySelector(CONTROLS)));
  };
  return (
    <ScrollView
      ref={scroll}
      tabIndex={hasControls ? undefined : 0}
      onContentSizeChange={look}
      {...props}
    />
  );
}
