// On Paper's List.Item. Its Checkbox needs a second icon font, and tells a browser no checked state.
import { Icon } from './Icon';
import { Item, type ItemProps } from './ListRow';

interface Props extends Pick<ItemProps, 'caption' | 'end' | 'disabled'> {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A box and its label, which are one tap target. */
export function Checkbox({ label, value, onChange, ...item }: Props) {
  return (
    <Item
      {...item}
      role="checkbox"
      aria-checked={value}
      title={label}
      start={
        <Icon
          name={value ? 'check-square' : 'square'}
          size={22}
          tone={value ? 'link' : 'secondary'}
        />
      }
      onPress={() => onChange(!value)}
    />
  );
}
