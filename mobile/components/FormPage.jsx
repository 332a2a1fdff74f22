import { useFormState } from 'react-hook-form';
import { useLeaveGuard } from '../src/hooks/useLeaveGuard';
import Page from './Page';
import ScrollBody from './ScrollBody';
import SubmitButton from './SubmitButton';

/** A page for a form from `useSchemaForm`. Its `note` and button stay above the keyboard. */
const FormPage = ({
    form,
    onSubmit,
    submitTitle = 'Save',
    needsConnection,
    note,
    children,
    ...page
}) => {
    const { isDirty } = useFormState({ control: form.control });
    useLeaveGuard(isDirty, form.isSaving);
    return (
        <Page
            footer={
                <>
                    {note}
                    <SubmitButton
                        form={form}
                        onSubmit={onSubmit}
                        title={submitTitle}
                        needsConnection={needsConnection}
                    />
                </>
            }
            {...page}
        >
            <ScrollBody gap={14}>{children}</ScrollBody>
        </Page>
    );
};

export default FormPage;
