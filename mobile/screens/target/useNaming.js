import { useCompanyActions } from '../../src/api/companies';
import { useFeedback } from '../../src/context/FeedbackContext';

/** Puts a company among the named accounts, or takes it out, and tells the seller. */
export const useNaming = () => {
    const { attempt, notify } = useFeedback();
    const { nameAccount, editCompany } = useCompanyActions();

    const name = company =>
        attempt(async () => {
            await nameAccount(company);
            notify(`${company.name} is a named account`);
        });
    const unname = company =>
        attempt(async () => {
            await editCompany(company, { named: false });
            const undo = () => editCompany({ ...company, named: false }, { named: true });
            notify(`${company.name} is no longer named, and stays saved`, {
                action: { label: 'Undo', onPress: () => attempt(undo) },
            });
        });
    return { name, unname };
};
