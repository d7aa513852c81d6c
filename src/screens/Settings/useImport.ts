import {useState} from 'react';
import {strings} from '@constants/languages';
import type {Backup, BackupProblem} from '@domain/backup';
import type {Result} from '@domain/result';
import {useSheet, type SheetControl} from '@hooks/useSheet';
import {useTask} from '@hooks/useTask';
import {useShowToast} from '@hooks/useToast';
import {useActions} from '@store/useStore';
import {useAppNavigation} from '../shared/useAppNavigation';

interface ImportState {
  sheet: SheetControl<Result<Backup, BackupProblem>>;
  chooseFile(): void;
  isReading: boolean;
  start(backup: Backup): void;
  /** From 0 to 1, or null when no import is running. */
  progress: number | null;
  hasStopped: boolean;
}

export function useImport(): ImportState {
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const {chooseBackup, importBackup} = useActions();
  const sheet = useSheet<Result<Backup, BackupProblem>>();
  const [progress, setProgress] = useState<number | null>(null);
  const [hasStopped, setHasStopped] = useState(false);

  const [chooseFile, isReading] = useTask(async () => {
    setHasStopped(false);
    const chosen = await chooseBackup();
    return chosen && sheet.open(chosen);
  });

  const [start] = useTask(async (backup: Backup) => {
    setHasStopped(false);
    setProgress(0);
    const outcome = await importBackup(backup, setProgress);
    setProgress(null);
    if (outcome.ok) {
      sheet.closeThen(() => showToast({text: strings.backup.imported}));
    } else if (outcome.problem === 'limit') {
      // The sheet stays open behind the Paywall, ready for when the holder comes back.
      navigation.navigate('Paywall');
    } else {
      setHasStopped(true);
    }
  });

  return {sheet, chooseFile, isReading, start, progress, hasStopped};
}
