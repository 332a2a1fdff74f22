import { useController } from 'react-hook-form';
import TextField from './TextField';

/**
 * Ties a field to a form. `as` is any field that takes `value`, `onChange` and `error`. The return
 * key moves on to the field named `next`.
 */
const FormField = ({ form, name, next, as: Field = TextField, ...props }) => {
    const { field, fieldState } = useController({ control: form.control, name });
    return (
        <Field
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message ?? fieldState.error?.root?.message}
            {...(Field === TextField && { ref: field.ref, onBlur: field.onBlur })}
            {...(next && {
                enterKeyHint: 'next',
                submitBehavior: 'submit',
                onSubmitEditing: () => form.setFocus(next),
            })}
            {...props}
        />
    );
};

export default FormField;
