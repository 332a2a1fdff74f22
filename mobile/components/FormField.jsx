import { memo } from 'react';
import { useController } from 'react-hook-form';
import TextField from './TextField';

// A submit tells every controller, though it changes few fields or none.
const Control = memo(({ form, next, as: Field, ...props }) => (
    <Field
        {...(next && {
            enterKeyHint: 'next',
            submitBehavior: 'submit',
            onSubmitEditing: () => form.setFocus(next),
        })}
        {...props}
    />
));

/**
 * Ties a field to a form. `as` is any field that takes `value`, `onChange` and `error`. The return
 * key moves on to the field named `next`.
 */
const FormField = ({ form, name, as = TextField, ...props }) => {
    const { field, fieldState } = useController({ control: form.control, name });
    return (
        <Control
            form={form}
            as={as}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message ?? fieldState.error?.root?.message}
            {...(as === TextField && { ref: field.ref, onBlur: field.onBlur })}
            {...props}
        />
    );
};

export default FormField;
