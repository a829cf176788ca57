import { Snackbar } from 'react-native-paper';
import { brand, radius, size } from '@/constants/theme';
import { useToast } from '@/stores/toast';
import { Button } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

const dismiss = () => useToast.setState({ toast: undefined });

export function Toasts() {
  const { toast, count } = useToast();
  if (!toast) return null;
  const { message, action } = toast;
  return (
    <Snackbar
      key={count}
      visible
      duration={action ? 7000 : 4000}
      onDismiss={dismiss}
      wrapperStyle={{ alignItems: 'center' }}
      style={{ width: '92%', maxWidth: size.sheet, borderRadius: radius.card }}
    >
      <Row>
        <Text grow color={brand.white}>
          {message}
        </Text>
        {action && (
          <Button
            kind="gold"
            label={action.label}
            onPress={() => {
              dismiss();
              action.onPress();
            }}
          />
        )}
      </Row>
    </Snackbar>
  );
}
