import { createContext, use } from 'react';
import { palettes, type Colors } from '@/constants/theme';

export const ColorsContext = createContext<Colors>(palettes.dark);

export const useColors = () => use(ColorsContext);
