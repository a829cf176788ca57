// Our own: Paper's fields float their label inside, and ours sit above the field.
import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/Button';
import { Segments, type Option } from '@/components/ui/Choices';
import { Icon } from '@/components/ui/Icon';
import { Input, useWell, type InputProps } from '@/components/ui/Input';
import { Column, Row } from '@/components/ui/Layout';
import { DatePicker, PickerSheet, TimePicker } from '@/components/ui/Pickers';
import { Text } from '@/components/ui/Text';
import { shareOfRow } from '@/components/ui/textScale';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/destinations';
import { useFormat } from '@/hooks/ui/useFormat';
import { describeFault } from '@/services/language/i18n';

interface LabelProps {
  label: string;
  hint?: string;
  /** Shares a `Row` with other fields. */
  grow?: boolean;
}

export interface FieldProps<Values extends FieldValues, Output> extends LabelProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A label above a control, with its fault or its hint below. */
export function Labelled({
  label,
  hint,
  grow,
  fault,
  children,
}: LabelProps & { fault?: string; children: ReactNode }) {
  return (
    <Column gap="xs" style={grow && { ...shareOfRow(88), alignSelf: 'flex-start' }}>
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      {children}
      {fault ? (
        <Text role="alert" variant="caption" tone="danger">
          {describeFault(fault)}
        </Text>
      ) : null}
      {!fault && hint ? (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  grow,
  ...input
}: FieldProps<Values, Output> & InputProps) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Labelled label={label} hint={hint} grow={grow} fault={fieldState.error?.message}>
      <Input
        {...input}
        ref={field.ref}
        label={label}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        invalid={fieldState.invalid}
      />
    </Labelled>
  );
}

export function SegmentsField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...labels
}: FieldProps<Values, Output> & { options: readonly Option<unknown>[] }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Labelled {...labels} fault={fieldState.error?.message}>
      <Segments<unknown>
        label={labels.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Labelled>
  );
}

interface PickedProps extends LabelProps {
  icon: IconName;
  /** The value in words; nothing while there is none. */
  shown: string | undefined;
  fault?: string;
  onClear?: () => void;
  renderSheet: (close: () => void) => ReactNode;
}

/** A field whose value comes from a sheet. */
export function Picked({ icon, shown, onClear, renderSheet, ...labels }: PickedProps) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const well = useWell(Boolean(labels.fault));
  const text = shown ?? t('choose');
  return (
    <Labelled {...labels}>
      <Row gap="none">
        <Touchable
          aria-label={`${labels.label}: ${text}`}
          onPress={() => setOpen(true)}
          style={[well, { flex: 1, justifyContent: 'center' }]}
        >
          <Row>
            <Text grow tone={shown ? 'text' : 'secondary'} numberOfLines={2}>
              {text}
            </Text>
            <Icon name={icon} />
          </Row>
        </Touchable>
        {onClear && shown && (
          <IconButton icon="x" label={t('clearField', { field: labels.label })} onPress={onClear} />
        )}
      </Row>
      {isOpen && renderSheet(() => setOpen(false))}
    </Labelled>
  );
}

/** `clearable` adds a button that sets the value to null. */
type PickedFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  clearable?: boolean;
};

function usePickedField<Values extends FieldValues, Output>({
  control,
  name,
  clearable,
  label,
  hint,
  grow,
}: PickedFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const onClear = clearable ? () => field.onChange(null) : undefined;
  return {
    picked: { label, hint, grow, onClear, fault: fieldState.error?.message },
    sheet: { title: label, value: field.value, onPick: field.onChange },
  };
}

export function SelectField<Values extends FieldValues, Output>(
  props: PickedFieldProps<Values, Output> & { options: readonly Option<unknown>[] },
) {
  const { picked, sheet } = usePickedField(props);
  const shown = props.options.find(({ value }) => value === sheet.value)?.label;
  return (
    <Picked
      {...picked}
      icon="chevron-down"
      shown={shown}
      renderSheet={(close) => (
        <PickerSheet<unknown> {...sheet} options={props.options} onClose={close} />
      )}
    />
  );
}

/** Holds `YYYY-MM-DD`. */
export function DateField<Values extends FieldValues, Output>(
  props: PickedFieldProps<Values, Output> & { min?: string; max?: string },
) {
  const { picked, sheet } = usePickedField(props);
  const format = useFormat();
  return (
    <Picked
      {...picked}
      icon="calendar"
      shown={sheet.value ? format.day(sheet.value) : undefined}
      renderSheet={(close) => (
        <DatePicker {...sheet} min={props.min} max={props.max} onClose={close} />
      )}
    />
  );
}

/** Holds `HH:MM`. While it is empty, its picker starts from `opensAt`. */
export function TimeField<Values extends FieldValues, Output>(
  props: PickedFieldProps<Values, Output> & { opensAt?: string },
) {
  const { picked, sheet } = usePickedField(props);
  return (
    <Picked
      {...picked}
      icon="clock"
      shown={sheet.value || undefined}
      renderSheet={(close) => (
        <TimePicker {...sheet} value={sheet.value || props.opensAt} onClose={close} />
      )}
    />
  );
}
