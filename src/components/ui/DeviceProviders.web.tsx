import type { ReactNode } from 'react';
import { DisplayProvider } from './DisplayProvider';
import { useColors } from './theme';

/** What the browser draws itself: scroll bars, menus, the caret and the keyboard's focus. */
function BrowserStyles() {
  const { ground, accent } = useColors();
  return (
    // eslint-disable-next-line messages/no-bare-strings -- CSS
    <style>{`
      html { color-scheme: light dark; caret-color: ${accent}; }
      html body { background: ${ground}; }
      body :focus-visible { outline: 3px solid ${accent}; outline-offset: 2px; }
      body :is([role='tab'], div:not([role])):focus-visible { outline-offset: -3px; }
      body :is(input, textarea, select):focus-visible { outline-offset: -2px; }
      body [role='heading']:focus-visible { outline: none; }
    `}</style>
  );
}

// Browsers handle gestures and the keyboard themselves, so those libraries stay out of the bundle.
export function DeviceProviders({ children }: { children: ReactNode }) {
  return (
    <DisplayProvider>
      <BrowserStyles />
      {children}
    </DisplayProvider>
  );
}
