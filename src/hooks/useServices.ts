import { createContext } from 'react';
import type { Services } from '../types/services';
import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<Services | undefined>(undefined);

export const useServices = (): Services => useRequiredContext(ServicesContext, 'ServicesContext');
