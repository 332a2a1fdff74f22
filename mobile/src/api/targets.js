import { icpsQuery, personasQuery, solutionsQuery } from '@tackline/domain';
import { useList } from './live';

const ALL = { pageSize: 100 };

export const useIcps = () => useList(icpsQuery(), ALL);
export const useSolutions = () => useList(solutionsQuery(), ALL);
export const usePersonas = () => useList(personasQuery(), ALL);
