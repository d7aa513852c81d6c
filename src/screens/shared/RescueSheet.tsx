import {useState, type ReactNode} from 'react';
import {Announcement, Button, Text} from '@components/atoms';
import {TextField} from '@components/molecules';
import {Sheet} from '@components/organisms';
import {strings} from '@constants/languages';
import type {Item} from '@domain/items/item';
import {parseUsed} from '@domain/items/rescue';
import {breakable} from '@domain/text';
import type {SheetControl} from '@hooks/useSheet';
import {useTask} from '@hooks/useTask';
import {useShowToast} from '@hooks/useToast';
import {useFormat} from '@store/useFormat';
import {useActions} from '@store/useStore';
import {amountProblemText} from './amountProblemText';

interface RescueFormProps {
  item: Item;
  onRescued(rescueId: string): void;
  onOutdated(): void;
}

function RescueForm({item, onRescued, onOutdated}: RescueFormProps): ReactNode {
  const format = useFormat();
  const {rescueItem} = useActions();
  const [text, setText] = useState(() => format.amount(item));
  const [problem, setProblem] = useState<{field?: string; save?: string}>({});
  const used = parseUsed(text, item, format.locale);
  const restMinor = used.ok ? item.amountMinor - used.value : 0;
  const rest = format.money({amountMinor: restMinor, currency: item.currency});

  const [confirm] = useTask(async (keepRest: boolean) => {
    if (!used.ok) {
      const field =
        used.problem === 'moreThanHeld'
          ? strings.problems.moreThanHeld(format.money(item))
          : amountProblemText(used.problem, item.currency, format.locale);
      setProblem({field});
      return;
    }
    const outcome = await rescueItem(item, {usedMinor: used.value, keepRest});
    if (outcome.ok) {
      onRescued(outcome.value);
    } else if (outcome.problem === 'notSaved') {
      setProblem({save: strings.common.notSaved});
    } else {
      onOutdated();
    }
  });

  return (
    <>
      <TextField
        isAmount
        selectTextOnFocus
        label={strings.rescue.amountUsed}
        suffix={strings.rescue.of(breakable(format.money(item)))}
        value={text}
        error={problem.field}
        onChangeText={typed => {
          setText(typed);
          setProblem({});
        }}
      />
      <Announcement text={problem.save} />
      {restMinor > 0 ? (
        <>
          <Text color="muted">
            {strings.rescue.restStillGood(
              rest,
              format.briefDay(item.expiresOn),
            )}
          </Text>
          <Button
            label={strings.rescue.confirmAndKeep(rest)}
            onPress={() => confirm(true)}
          />
          <Button
            look="outline"
            label={strings.rescue.confirmAndClose}
            onPress={() => confirm(false)}
          />
        </>
      ) : (
        <Button label={strings.rescue.confirm} onPress={() => confirm(false)} />
      )}
    </>
  );
}

export function RescueSheet({
  control,
  onRescued,
}: {control: SheetControl<Item>} & Pick<
  RescueFormProps,
  'onRescued'
>): ReactNode {
  const showToast = useShowToast();
  return (
    <Sheet control={control} title={strings.rescue.title}>
      {control.subject && (
        <RescueForm
          item={control.subject}
          onRescued={rescueId => control.closeThen(() => onRescued(rescueId))}
          onOutdated={() =>
            control.closeThen(() => showToast({text: strings.rescue.outdated}))
          }
        />
      )}
      <Button
        look="plain"
        label={strings.common.cancel}
        onPress={control.close}
      />
    </Sheet>
  );
}
