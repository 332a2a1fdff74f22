import { useFormState } from 'react-hook-form';
import ActionButton from './ActionButton';
import Notice from './Notice';

/** A form's main button, under the error that belongs to no one field. */
const SubmitButton = ({ form, onSubmit, ...button }) => {
    const { errors, isSubmitting } = useFormState({ control: form.control });
    return (
        <>
            {errors.root && <Notice tone="error" text={errors.root.message} />}
            <ActionButton busy={isSubmitting} onPress={form.submitWith(onSubmit)} {...button} />
        </>
    );
};

export default SubmitButton;
