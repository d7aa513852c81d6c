import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {AccessibilityInfo} from 'react-native';

export interface ToastMessage {
  text: string;
  action?: {label: string; onPress(): void};
}

type ShowToast = (toast: ToastMessage | null) => void;

const READING_MS = 4000;
const DECIDING_MS = 10_000;

const CurrentToast = createContext<ToastMessage | null>(null);
const ShowToastContext = createContext<ShowToast>(() => {});

export const useCurrentToast = (): ToastMessage | null =>
  useContext(CurrentToast);

export const useShowToast = (): ShowToast => useContext(ShowToastContext);

export function ToastProvider({children}: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<ToastMessage | null>(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? DECIDING_MS : READING_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <CurrentToast value={toast}>{children}</CurrentToast>
    </ShowToastContext>
  );
}
