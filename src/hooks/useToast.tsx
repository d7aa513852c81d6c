import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {AccessibilityInfo} from 'react-native';

interface ToastMessage {
  text: string;
  action?: {label: string; onPress(): void};
}

interface ShownToast extends ToastMessage {
  key: number;
  dismiss(): void;
}

/** Null clears the plain message on show. */
type ShowToast = (toast: ToastMessage | null) => void;

const READING_MS = 4000;
const DECIDING_MS = 10_000;

const ShownToasts = createContext<ShownToast[]>([]);
const ShowToastContext = createContext<ShowToast>(() => {});

export const useShownToasts = (): ShownToast[] => useContext(ShownToasts);

export const useShowToast = (): ShowToast => useContext(ShowToastContext);

let lastKey = 0;

function Lifetime({toast}: {toast: ShownToast}): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(
      toast.dismiss,
      toast.action ? DECIDING_MS : READING_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);
  return null;
}

export function ToastProvider({children}: PropsWithChildren): ReactNode {
  const [toasts, setToasts] = useState<ShownToast[]>([]);

  const show = useCallback<ShowToast>(message => {
    const key = ++lastKey;
    const dismiss = (): void =>
      setToasts(shown => shown.filter(toast => toast.key !== key));
    // An Undo stays for its whole time, since it is the only way back.
    setToasts(shown => [
      ...shown.filter(toast => toast.action),
      ...(message ? [{...message, key, dismiss}] : []),
    ]);
  }, []);

  return (
    <ShowToastContext value={show}>
      <ShownToasts value={toasts}>{children}</ShownToasts>
      {toasts.map(toast => (
        <Lifetime key={toast.key} toast={toast} />
      ))}
    </ShowToastContext>
  );
}
