import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { MINUTE_MS, uploadExtensionOf, uploadProblem, uploadSizeProblem } from '@tackline/domain';
import { useStore } from '../context/SessionContext';
import { useOnline } from '../hooks/useOnline';
import { AppError } from './errors';

// On bad reception a request can hang for good without failing.
const STALL_MS = MINUTE_MS;
const URL_FRESH_MS = 10 * MINUTE_MS;

const cancelled = () => new AppError({ message: 'The upload was cancelled.', reason: 'cancelled' });

const refuse = problem => {
    if (problem) {
        throw new AppError({ message: problem, reason: 'bad_file' });
    }
};

/** `fetch` reports no upload progress, so this uses XMLHttpRequest. */
const sendBlob = ({ url, type }, blob, { onProgress, signal }) =>
    new Promise((resolve, reject) => {
        if (signal?.aborted) {
            throw cancelled();
        }
        const request = new XMLHttpRequest();
        const abort = () => request.abort();
        let stall = setTimeout(abort, STALL_MS);
        signal?.addEventListener('abort', abort);
        request.upload.onprogress = ({ loaded }) => {
            clearTimeout(stall);
            stall = setTimeout(abort, STALL_MS);
            onProgress?.(loaded / blob.size);
        };
        request.onloadend = () => {
            clearTimeout(stall);
            signal?.removeEventListener('abort', abort);
            if (request.status >= 200 && request.status < 300) {
                resolve();
            } else if (signal?.aborted) {
                reject(cancelled());
            } else {
                const message = request.status
                    ? 'The file store didn’t accept the upload.'
                    : 'The connection dropped during the upload.';
                reject(new AppError({ message }));
            }
        };
        request.open('PUT', url);
        request.setRequestHeader('Content-Type', type);
        request.send(blob);
    });

/** MediaStore over short-lived signed URLs, which `call` gets from the server. */
const createMediaStore = call => ({
    /**
     * Uploads a picked file and gives its key. `onProgress` gets the share sent, from 0 to 1.
     * A file that is too large or unsupported fails before any call, with the reason
     * 'bad_file'. Aborting `signal` fails it with the reason 'cancelled'.
     */
    put: async (file, options = {}) => {
        refuse(uploadProblem(file));
        const blob = await file.read();
        // A cloud drive may not know a file's size until it has been read.
        refuse(uploadSizeProblem(blob.size));
        const { key, ...target } = await call('startUpload', {
            extension: uploadExtensionOf(file),
            size: blob.size,
        });
        await sendBlob(target, blob, options);
        return key;
    },

    /** An address from which the file can be fetched for the next 15 minutes. */
    get: async key => (await call('getFileUrl', { key })).url,

    remove: key => call('removeUpload', { key }),
});

export const useMediaStore = () => {
    const { call } = useStore();
    return useMemo(() => createMediaStore(call), [call]);
};

/** A stored file's address, to show it. Until there is one, `status` says why. */
export const useFileUrl = key => {
    const mediaStore = useMediaStore();
    const online = useOnline();
    const {
        data: url,
        isError,
        refetch,
    } = useQuery({
        queryKey: ['fileUrl', key],
        queryFn: () => mediaStore.get(key),
        staleTime: URL_FRESH_MS,
        gcTime: MINUTE_MS,
        enabled: online,
    });
    const waiting = isError ? 'error' : 'loading';
    return { url, status: online ? waiting : 'offline', refresh: refetch };
};
