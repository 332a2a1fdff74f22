import { FormSheet } from '../../components';
import CompanyFactField from './CompanyFactField';
import { useFactsForm } from './useFactsForm';

/** Asks for the one fact that a part of the score is waiting for. */
const FactSheet = ({ company, fact, onClose }) => {
    const { form, save } = useFactsForm(company, onClose);
    return (
        <FormSheet title={company.name} form={form} onSubmit={save} onClose={onClose}>
            <CompanyFactField form={form} name={fact} />
        </FormSheet>
    );
};

export default FactSheet;
