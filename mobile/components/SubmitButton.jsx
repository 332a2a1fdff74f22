import { useFormState } from 'react-hook-form';
import { useSettledValue } from '../src/hooks/useSettledValue';
import ActionButton from './ActionButton';
import Notice from './Notice';

/** A save to the phone's own storage is over before this, and shows no spinner. */
const SPINNER_DELAY_MS = 200;

/** A form's main button, under the error that belongs to no one field. */
const SubmitButton = ({ form, onSubmit, ...button }) => {
    const { errors, isSubmitting } = useFormState({ control: form.control });
    const slow = useSettledValue(isSubmitting, SPINNER_DELAY_MS);
    return (
        <>
            {errors.root && <Notice tone="error" text={errors.root.message} />}
            <ActionButton
                busy={isSubmitting && slow}
                onPress={isSubmitting ? undefined : form.submitWith(onSubmit)}
                {...button}
            />
        </>
    );
};

export default SubmitButton;
