import { errorCodes, isKnownType, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';

// iOS filters by uniform type identifiers. Android's providers disagree on MIME types, above all
// for CSV, and a filter would grey out good files, so there the app's own check decides.
const typesFor = extensions =>
    Platform.OS === 'ios'
        ? extensions
              .map(
                  value => isKnownType({ kind: 'extension', value: value.replace('.', '') }).UTType,
              )
              .filter(Boolean)
        : undefined;

export const filePicker = {
    async pick({ extensions }) {
        try {
            const [{ uri, name, size, type }] = await pick({ type: typesFor(extensions) });
            // React Native keeps a Blob's bytes on the native side, also while it is uploaded.
            const read = async () => (await fetch(uri)).blob();
            return {
                name: name ?? 'Untitled',
                size: size ?? (await read()).size,
                type: type ?? '',
                read,
            };
        } catch (error) {
            if (
                error.code === errorCodes.OPERATION_CANCELED ||
                error.code === errorCodes.IN_PROGRESS
            ) {
                return null;
            }
            throw error;
        }
    },
};
