import { companyFactsSchema } from '@tackline/domain';
import { useCompanyActions } from '../../src/api/companies';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { changedValues } from '../../src/utils/changedValues';

/** A form over a company's facts, and the function that saves those that were changed. */
export const useFactsForm = (company, onSaved) => {
    const { editCompany } = useCompanyActions();
    const { name, industry, employees, region, description } = company;
    const form = useSchemaForm(companyFactsSchema, {
        name,
        industry,
        employees: String(employees ?? ''),
        region,
        description,
    });
    const save = async values => {
        await editCompany(company, changedValues(form, values));
        onSaved();
    };
    return { form, save };
};
