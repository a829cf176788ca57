import { useLocalSearchParams } from 'expo-router';
import { EmployeeScreen } from '@/components/people/EmployeeScreen';
import { Guard } from '@/components/ui/Screen';

export default function Employee() {
  const { employeeId } = useLocalSearchParams<{ employeeId: string }>();
  return (
    <Guard needs="managePay">
      <EmployeeScreen id={employeeId} />
    </Guard>
  );
}
