import { useController, type FieldValues } from 'react-hook-form';
import { deviceTimeZone } from '@/services/device/about';
import { SelectField, type FieldProps } from './Fields';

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

export function TimeZoneField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
) {
  const chosen: string = useController(props).field.value;
  const everyZone = 'supportedValuesOf' in Intl ? Intl.supportedValuesOf('timeZone') : [];
  const zones = [...new Set([chosen, deviceTimeZone(), ...regionalZones, ...everyZone])];
  return (
    <SelectField
      {...props}
      options={zones.map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') }))}
    />
  );
}
