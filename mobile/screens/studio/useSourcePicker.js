import { useState } from 'react';
import { SOURCE_EXTENSIONS, UPLOAD_TYPES } from '@tackline/domain';
import { useFeedback } from '../../src/context/FeedbackContext';
import { useServices } from '../../src/context/ServicesContext';

const SOURCE_FILES = {
    extensions: SOURCE_EXTENSIONS,
    mimeTypes: [...new Set(SOURCE_EXTENSIONS.map(extension => UPLOAD_TYPES[extension]))],
};

/** Picks a file and uploads it. `problem` says why the last one was turned away. */
export const useSourcePicker = uploads => {
    const { filePicker } = useServices();
    const { explain } = useFeedback();
    const [problem, setProblem] = useState(null);

    const show = error => setProblem(explain(error).message);

    const pickAndStart = async onPicked => {
        setProblem(null);
        const file = await filePicker.pick(SOURCE_FILES);
        if (file) {
            onPicked();
            await uploads.start(file);
        }
    };

    return {
        problem,
        pick: onPicked => pickAndStart(onPicked).catch(show),
        retry: id => uploads.retry(id).catch(show),
        dismiss: () => setProblem(null),
    };
};
