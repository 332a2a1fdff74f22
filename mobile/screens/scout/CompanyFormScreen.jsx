import { COMPANY_FACTS } from '@tackline/domain';
import { FormPage, RecordGate } from '../../components';
import { useCompany } from '../../src/api/companies';
import CompanyFactField from './CompanyFactField';
import { useFactsForm } from './useFactsForm';

const TITLE = 'Edit company';

const CompanyForm = ({ company, onSaved }) => {
    const { form, save } = useFactsForm(company, onSaved);
    return (
        <FormPage title={TITLE} form={form} onSubmit={save}>
            {COMPANY_FACTS.map(name => (
                <CompanyFactField key={name} form={form} name={name} />
            ))}
        </FormPage>
    );
};

const CompanyFormScreen = ({ navigation, route }) => (
    <RecordGate title={TITLE} result={useCompany(route.params.id)}>
        {company => <CompanyForm company={company} onSaved={navigation.goBack} />}
    </RecordGate>
);

export default CompanyFormScreen;
