import { CategoriesScreen } from '@/components/books/CategoriesScreen';
import { Guard } from '@/components/ui/Screen';

export default function Categories() {
  return (
    <Guard needs="manageBooks">
      <CategoriesScreen />
    </Guard>
  );
}
