import { sameValue } from '@tackline/domain';

/** Of a form's submitted values, those that the seller changed since it opened. */
export const changedValues = (form, values) =>
    Object.fromEntries(
        Object.entries(values).filter(
            ([field]) => !sameValue(form.getValues(field), form.formState.defaultValues[field]),
        ),
    );
