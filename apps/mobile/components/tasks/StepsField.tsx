import { showsNothing } from '@ttpm/domain/text';
import { maxStepLength, readStepLines, type NewStep } from '@ttpm/domain/tasks/steps';
import { useEffect, useRef, useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, type TextInput } from 'react-native';
import { Labelled, type FieldProps } from '@/components/forms/Fields';
import { IconButton } from '@/components/ui/Button';
import { Input } from '@/components/ui/Input';
import { Row } from '@/components/ui/Layout';
import { size } from '@/constants/theme';
import { useOncePerTap } from '@/hooks/ui/useOncePerTap';
import { newId } from '@/services/device/ids';

type Line = Required<NewStep>;

const newLine = (text = ''): Line => ({ id: newId(), text });

/** The list always ends in an empty line, which is where the next step is typed. */
const withEmptyEnd = (lines: Line[]) => (lines.at(-1)?.text === '' ? lines : [...lines, newLine()]);

const isTooLong = ({ text }: Line) => text.trim().length > maxStepLength;

/** A browser's box does not grow with its text as a phone's does. */
const heightFor = (text: string) =>
  Platform.OS === 'web' && { numberOfLines: Math.min(5, Math.ceil(text.length / 24) || 1) };

type Props<Values extends FieldValues, Output> = Omit<FieldProps<Values, Output>, 'label'> & {
  label?: string;
};

/** Steps typed one after another, or pasted as lines, and put in order. Empty lines are left out. */
export function StepsField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { t } = useTranslation('tasks');
  const { control, name, label = t('fields.steps'), hint } = props;
  const { field, fieldState } = useController({ control, name });
  const [lines, setLines] = useState(() => {
    const steps: NewStep[] = field.value ?? [];
    return withEmptyEnd(steps.map(({ id = newId(), text }) => ({ id, text })));
  });
  const inputs = useRef(new Map<string, TextInput | null>());
  const [focus, setFocus] = useState<{ id?: string }>({});
  const once = useOncePerTap();
  useEffect(() => inputs.current.get(focus.id ?? '')?.focus(), [focus]);

  function show(changed: Line[]) {
    const shown = withEmptyEnd(changed);
    setLines(shown);
    field.onChange(shown.filter(({ text }) => !showsNothing(text)));
    return shown;
  }

  const replacing = (index: number, count: number, ...added: Line[]) => [
    ...lines.slice(0, index),
    ...added,
    ...lines.slice(index + count),
  ];

  /** Enter, or a pasted list, brings line breaks. Each line becomes a step. */
  function type(line: Line, index: number, text: string) {
    if (!/[\r\n]/.test(text)) return void show(replacing(index, 1, { ...line, text }));
    const [first = '', ...more] = readStepLines(text);
    const shown = show(
      replacing(index, 1, { ...line, text: first }, ...more.map((each) => newLine(each))),
    );
    setFocus({ id: shown[index + more.length + 1]?.id });
  }

  const swapWithNext = (index: number) =>
    show(replacing(index, 2, ...lines.slice(index, index + 2).reverse()));

  const { error } = fieldState;
  const ownFault = lines.some(isTooLong) ? `too_long:${maxStepLength}` : undefined;
  const fault = ownFault ?? error?.message ?? error?.root?.message ?? (error && 'malformed');
  const stepCount = lines.length - 1;

  return (
    <Labelled label={label} hint={hint} fault={fault}>
      {lines.map((line, index) => {
        const isStep = index < stepCount;
        const lineName = isStep ? t('steps.name', { number: index + 1 }) : t('steps.add');
        return (
          <Row key={line.id} gap="none">
            <Input
              {...heightFor(line.text)}
              ref={(input) => void inputs.current.set(line.id, input)}
              multiline
              label={lineName}
              placeholder={isStep ? undefined : lineName}
              value={line.text}
              invalid={isTooLong(line)}
              onChangeText={(text) => type(line, index, text)}
              style={styles.input}
            />
            {isStep && (
              <>
                <IconButton
                  icon="arrow-up"
                  label={`${t('steps.up')}: ${lineName}`}
                  disabled={index === 0}
                  onPress={() => swapWithNext(index - 1)}
                />
                <IconButton
                  icon="arrow-down"
                  label={`${t('steps.down')}: ${lineName}`}
                  disabled={index === stepCount - 1}
                  onPress={() => swapWithNext(index)}
                />
                <IconButton
                  icon="x"
                  label={`${t('steps.remove')}: ${lineName}`}
                  onPress={() => once(() => show(replacing(index, 1)))}
                />
              </>
            )}
          </Row>
        );
      })}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: size.target, textAlignVertical: 'center' },
});
