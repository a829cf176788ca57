import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { PickerSheet } from '@/components/ui/Pickers';
import { deviceTimeZone } from '@/services/device/about';
import { zoneName } from '@/services/language/zoneNames';
import { Picked, type FieldProps } from './Fields';

/** Hermes can't list the zones, so phones offer the region's and their own. */
const regionalZones = [
  'Baghdad',
  'Amman',
  'Beirut',
  'Damascus',
  'Dubai',
  'Kuwait',
  'Qatar',
  'Riyadh',
  'Tehran',
]
  .map((city) => `Asia/${city}`)
  .concat('Africa/Cairo', 'Europe/Istanbul', 'Europe/Berlin', 'Europe/London', 'UTC');

interface SheetProps {
  title: string;
  value: string;
  onPick: (zone: string) => void;
  onClose: () => void;
}

/** Naming some 400 zones takes a moment, so it waits until the sheet opens. */
function ZoneSheet(props: SheetProps) {
  const [options] = useState(() => {
    const everyZone = 'supportedValuesOf' in Intl ? Intl.supportedValuesOf('timeZone') : [];
    const zones = new Set([props.value, deviceTimeZone(), ...regionalZones, ...everyZone]);
    return [...zones].map((zone) => ({ value: zone, label: zoneName(zone) }));
  });
  return <PickerSheet {...props} options={options} />;
}

export function TimeZoneField<Values extends FieldValues, Output>({
  control,
  name,
  ...labels
}: FieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Picked
      {...labels}
      icon="chevron-down"
      shown={zoneName(field.value)}
      fault={fieldState.error?.message}
      renderSheet={(close) => (
        <ZoneSheet
          title={labels.label}
          value={field.value}
          onPick={field.onChange}
          onClose={close}
        />
      )}
    />
  );
}
