import { Sheet, SubmitButton } from '../../components';
import CompanyFactField from './CompanyFactField';
import { useFactsForm } from './useFactsForm';

/** Asks for the one fact that a part of the score is waiting for. */
const FactSheet = ({ company, fact, onClose }) => {
    const { form, save } = useFactsForm(company, onClose);
    return (
        <Sheet tall title={company.name} onClose={onClose}>
            <CompanyFactField form={form} name={fact} />
            <SubmitButton form={form} title="Save" onSubmit={save} />
        </Sheet>
    );
};

export default FactSheet;
