import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { UPLOAD_TYPES } from '@tackline/domain';
import { useServices } from '../context/ServicesContext';
import { useStore } from '../context/SessionContext';
import { useOnline } from '../hooks/useOnline';
import { useBound } from './live';
import { useMediaStore } from './media';

/** How the server reads an upload under some choices. The last answer stays while the next loads. */
export const useImportPreview = (key, choices) => {
    const store = useStore();
    const { data, error, isFetching, isPlaceholderData, refetch } = useQuery({
        queryKey: ['importPreview', key, choices],
        queryFn: () => store.call('previewImport', { key, choices }),
        enabled: useOnline(),
        placeholderData: keepPreviousData,
        staleTime: Infinity,
        gcTime: 0,
        retry: false,
    });
    return {
        preview: data,
        error: isFetching ? null : error,
        stale: isFetching || isPlaceholderData,
        retry: () => refetch(),
    };
};

const actions = {
    startImport: (store, input) => store.call('startImport', input),
    startExport: (store, input) => store.call('startExport', input),
};

export const useTransferActions = () => useBound(actions);

/** Gives a function that hands a CSV file which the server made to the share sheet. */
export const useShareCsv = () => {
    const media = useMediaStore();
    const { sharing } = useServices();
    return async (key, name) =>
        sharing.shareFile({ name, type: UPLOAD_TYPES.csv, url: await media.get(key) });
};
