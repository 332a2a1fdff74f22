import { useFormState } from 'react-hook-form';
import Sheet from './Sheet';
import SubmitButton from './SubmitButton';

/** A sheet for a short form from `useSchemaForm`, with a FormPage's props. */
const FormSheet = ({
    form,
    onSubmit,
    submitTitle = 'Save',
    needsConnection,
    children,
    ...sheet
}) => (
    <Sheet tall changed={useFormState({ control: form.control }).isDirty} {...sheet}>
        {children}
        <SubmitButton
            form={form}
            onSubmit={onSubmit}
            title={submitTitle}
            needsConnection={needsConnection}
        />
    </Sheet>
);

export default FormSheet;
