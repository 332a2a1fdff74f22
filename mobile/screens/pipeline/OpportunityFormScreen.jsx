import { addDays, CURRENCIES, dealSchema, STAGE_LABELS } from '@tackline/domain';
import {
    ChoiceField,
    DateField,
    FormField,
    FormPage,
    RecordField,
    RecordGate,
} from '../../components';
import { useDealActions } from '../../src/api/deals';
import { useTeam } from '../../src/api/team';
import { useSession } from '../../src/context/SessionContext';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';

const CURRENCY_OPTIONS = Object.fromEntries(CURRENCIES.map(code => [code, code]));
const USUAL_DAYS_TO_CLOSE = 30;

const OpportunityForm = ({ navigation, currency, companyId = '', stage = 'qualify' }) => {
    const { today } = useSession();
    const { addDeal } = useDealActions();
    const form = useSchemaForm(dealSchema, {
        name: '',
        companyId,
        amount: '',
        currency,
        stage,
        closeDate: addDays(today, USUAL_DAYS_TO_CLOSE),
    });

    const save = async values => {
        await addDeal(values);
        navigation.goBack();
    };

    return (
        <FormPage title="New opportunity" form={form} onSubmit={save} needsConnection>
            <FormField form={form} name="name" label="Name" icon="briefcase" />
            <FormField
                form={form}
                name="companyId"
                as={RecordField}
                type="company"
                label="Company"
            />
            <FormField form={form} name="amount" label="Amount" icon="cash" kind="amount" />
            <FormField
                form={form}
                name="currency"
                as={ChoiceField}
                label="Currency"
                icon="card"
                options={CURRENCY_OPTIONS}
            />
            <FormField
                form={form}
                name="stage"
                as={ChoiceField}
                label="Stage"
                icon="podium"
                options={STAGE_LABELS}
            />
            <FormField form={form} name="closeDate" as={DateField} label="Expected close date" />
        </FormPage>
    );
};

const OpportunityFormScreen = ({ navigation, route }) => (
    <RecordGate title="New opportunity" result={useTeam()}>
        {team => (
            <OpportunityForm navigation={navigation} currency={team.currency} {...route.params} />
        )}
    </RecordGate>
);

export default OpportunityFormScreen;
