import { manualCompanySchema } from '@tackline/domain';
import { FormField, FormPage, Notice } from '../../components';
import { useCompanyActions } from '../../src/api/companies';
import { useFeedback } from '../../src/context/FeedbackContext';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';

const OUTCOMES = {
    added: ['Added to your named accounts'],
    filled: ['Added, with its facts from the directory'],
    existing: ['Your team already has this company', { tone: 'blue' }],
};

/** Opens the company once it is added, or with `thenBack` returns to where it was wanted. */
const AddCompanyScreen = ({ navigation, route }) => {
    const { addCompany } = useCompanyActions();
    const { notify } = useFeedback();
    const form = useSchemaForm(manualCompanySchema, { name: '', domain: '' });

    const save = async values => {
        const { id, outcome } = await addCompany(values);
        if (route.params?.thenBack) {
            navigation.goBack();
        } else {
            navigation.replace('Company', { id });
        }
        notify(...OUTCOMES[outcome]);
    };

    return (
        <FormPage
            title="Add company manually"
            form={form}
            onSubmit={save}
            submitTitle="Add company"
            needsConnection
        >
            <FormField
                form={form}
                name="name"
                next="domain"
                label="Name"
                icon="business"
                kind="name"
            />
            <FormField
                form={form}
                name="domain"
                label="Domain"
                icon="globe"
                kind="url"
                placeholder="acme.com"
                hint="Or paste the address of any page on its website."
            />
            <Notice
                icon="star"
                text="It becomes your named account, so Scout lists it whatever it scores. If the directory knows the domain, its facts, people and signals come with it."
            />
        </FormPage>
    );
};

export default AddCompanyScreen;
