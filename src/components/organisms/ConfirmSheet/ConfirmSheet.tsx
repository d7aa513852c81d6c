import type {ReactNode} from 'react';
import {Button, Text, type ButtonLook} from '@components/atoms';
import {strings} from '@constants/languages';
import {Sheet, type SheetProps} from '../Sheet';

interface ConfirmSheetProps extends SheetProps {
  body: string;
  confirm: {
    label: string;
    look?: ButtonLook;
    disabled?: boolean;
    onPress(): void;
  };
  cancelLabel?: string;
}

export function ConfirmSheet({
  body,
  confirm,
  cancelLabel = strings.common.cancel,
  children,
  ...sheet
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet {...sheet}>
      <Text color="muted">{body}</Text>
      {children}
      <Button {...confirm} />
      <Button
        look="plain"
        label={cancelLabel}
        disabled={sheet.isBusy}
        onPress={sheet.control.close}
      />
    </Sheet>
  );
}
