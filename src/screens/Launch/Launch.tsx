import type {PropsWithChildren, ReactNode} from 'react';
import {ToastProvider} from '@hooks/useToast';
import {useActions, useAppState} from '@store/useStore';
import {Cover, SwitcherCover} from './partials/Cover';
import {CrashBoundary} from './partials/CrashBoundary';
import {Interruption} from './partials/Interruption';

/** Shows the app once stored data has been read, and never an empty one in its place. */
export function Launch({children}: PropsWithChildren): ReactNode {
  const phase = useAppState(state => state.phase);
  const installId = useAppState(state => state.settings.installId);
  const {catchUp, reportCrash} = useActions();

  switch (phase) {
    case 'loading':
      return <Cover />;
    case 'unreadable':
      return <Interruption cause={phase} onRetry={catchUp} />;
    case 'tooNew':
      return <Interruption cause={phase} />;
    case 'ready':
      return (
        // Delete all data renews the id, which also drops whatever the screens were holding.
        <CrashBoundary key={installId} onCrash={reportCrash}>
          <ToastProvider>{children}</ToastProvider>
          <SwitcherCover />
        </CrashBoundary>
      );
  }
}
