import type {ReactNode} from 'react';
import {Announcement, Button, ProgressBar, Spinner} from '@components/atoms';
import {Row} from '@components/molecules';
import {Sheet} from '@components/organisms';
import {strings} from '@constants/languages';
import {useImport} from '../useImport';
import {ImportPreview} from './ImportPreview';

export function ImportRow(): ReactNode {
  const {sheet, chooseFile, isReading, start, progress, hasStopped} =
    useImport();
  const file = sheet.subject;

  return (
    <>
      <Row
        title={strings.backup.import}
        trailing={
          isReading ? <Spinner label={strings.backup.reading} /> : undefined
        }
        onPress={chooseFile}
      />
      <Sheet
        control={sheet}
        title={strings.backup.importTitle}
        isBusy={progress !== null}>
        {progress === null ? (
          <>
            {file?.ok === false && (
              <Announcement
                preset="body"
                text={strings.backup.refused(file.problem)}
              />
            )}
            {hasStopped && (
              <Announcement preset="body" text={strings.backup.stopped} />
            )}
            {file?.ok && (
              <ImportPreview
                backup={file.value}
                onImport={() => start(file.value)}
              />
            )}
            <Button
              look="plain"
              label={strings.common.close}
              onPress={sheet.close}
            />
          </>
        ) : (
          <ProgressBar label={strings.backup.importing} done={progress} />
        )}
      </Sheet>
    </>
  );
}
