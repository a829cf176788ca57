import { createContext, use } from 'react';

export const RtlContext = createContext(false);

export const useIsRtl = () => use(RtlContext);
