import {useCallback, useMemo, useRef, useState} from 'react';

export interface SheetControl<Subject = true> {
  /** What the sheet is about. It stays until the sheet has left the screen. */
  subject: Subject | null;
  isOpen: boolean;
  open(subject: Subject): void;
  close(): void;
  /** iOS cannot present or dismiss anything else while a sheet is still leaving. */
  closeThen(next: () => void): void;
  /** For the sheet to call once it has gone. */
  onGone(): void;
}

export function useSheet<Subject = true>(): SheetControl<Subject> {
  const [subject, setSubject] = useState<Subject | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const whenGone = useRef<(() => void) | null>(null);

  const open = useCallback((next: Subject) => {
    whenGone.current = null;
    setSubject(next);
    setIsOpen(true);
  }, []);

  const closeThen = useCallback((next: () => void) => {
    whenGone.current ??= next;
    setIsOpen(false);
  }, []);

  const onGone = useCallback(() => {
    const next = whenGone.current;
    if (next) {
      whenGone.current = null;
      setSubject(null);
      next();
    }
  }, []);

  return useMemo(
    () => ({
      subject,
      isOpen,
      open,
      close: () => closeThen(() => {}),
      closeThen,
      onGone,
    }),
    [subject, isOpen, open, closeThen, onGone],
  );
}
