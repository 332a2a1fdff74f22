import { valibotResolver } from '@hookform/resolvers/valibot';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useFeedback } from '../context/FeedbackContext';

/**
 * A react-hook-form checked by a schema from the domain. `form.submitWith(save)` gives the press
 * handler: `save` gets the schema's output, and what it throws is shown at its field, or above the
 * button, with the typed values kept.
 */
export const useSchemaForm = (schema, defaultValues) => {
    const { explain } = useFeedback();
    const form = useForm({ defaultValues, resolver: valibotResolver(schema) });
    const saving = useRef(false);

    const submitWith = save => () =>
        form.handleSubmit(async values => {
            if (saving.current) {
                return;
            }
            saving.current = true;
            try {
                await save(values);
            } catch (thrown) {
                const { field, message } = explain(thrown);
                form.setError(field in values ? field : 'root', { message });
            } finally {
                saving.current = false;
            }
        })();

    return { ...form, submitWith, isSaving: () => saving.current };
};
