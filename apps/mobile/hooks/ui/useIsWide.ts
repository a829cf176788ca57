import { useWindowDimensions } from 'react-native';
import { size } from '@/constants/theme';

/** From this width the drawer stays open, sheets float, and lists become tables. */
export const useIsWide = () => useWindowDimensions().width >= size.wideFrom;
