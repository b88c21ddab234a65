import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SECOND } from '../../rules/time';
import { Notice } from './Notice';
import { column, space } from './theme';

const SHOWN_FOR = 5 * SECOND;

const ToastContext = createContext<(message: string) => void>(() => {});

/** Says that something worked, when the screen that did it is closing. */
export const useToast = () => useContext(ToastContext);

// Clear of the footer's main action, and never in the way of a tap.
const layer = {
  position: 'absolute',
  start: 0,
  end: 0,
  bottom: 96,
  pointerEvents: 'none',
} as const;

export function ToastProvider({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  // An object, so that the same words twice start the wait again.
  const [toast, setToast] = useState<{ message: string }>();
  const show = useCallback((message: string) => setToast({ message }), []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(undefined), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      <View aria-live="polite" style={layer}>
        <View style={[column, { paddingHorizontal: space.lg, marginBottom: bottom }]}>
          <Notice kind="success" message={toast?.message} />
        </View>
      </View>
    </ToastContext>
  );
}
