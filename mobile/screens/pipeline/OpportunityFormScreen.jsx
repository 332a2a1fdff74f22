import { useWatch } from 'react-hook-form';
import { addDays, CURRENCIES, dealSchema, formatAmount, STAGE_LABELS } from '@tackline/domain';
import {
    ChoiceField,
    DateField,
    FormField,
    FormPage,
    RecordField,
    RecordGate,
} from '../../components';
import { useDeal, useDealActions, useDealEditing } from '../../src/api/deals';
import { useTeam } from '../../src/api/team';
import { useSession } from '../../src/context/SessionContext';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { useMoves } from './useMoves';

const USUAL_DAYS_TO_CLOSE = 30;

/** `deal` is the one being edited. `onSave` gets the values with the answers about closing. */
const DealForm = ({ navigation, title, deal, initial, onSave }) => {
    const form = useSchemaForm(dealSchema, initial);
    const stage = useWatch({ control: form.control, name: 'stage' });
    const { approve, sheets } = useMoves();
    const currencies = Object.fromEntries(
        [initial.currency, ...CURRENCIES].map(code => [code, code]),
    );

    const save = async values => {
        const answer = values.stage === deal?.stage ? {} : await approve(values, values.stage);
        if (answer) {
            await onSave({ ...values, ...answer });
            navigation.goBack();
        }
    };

    return (
        <FormPage title={title} form={form} onSubmit={save} needsConnection={!deal}>
            <FormField form={form} name="name" label="Name" icon="briefcase" />
            <FormField
                form={form}
                name="companyId"
                as={RecordField}
                type="company"
                label="Company"
                {...(deal && {
                    disabled: true,
                    text: deal.companyName,
                    hint: 'A deal stays with its company.',
                })}
            />
            <FormField form={form} name="amount" label="Amount" icon="cash" kind="amount" />
            <FormField
                form={form}
                name="currency"
                as={ChoiceField}
                label="Currency"
                icon="card"
                options={currencies}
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
            {stage === 'closed_lost' && deal?.stage === stage && (
                <FormField form={form} name="lostReason" label="Reason (optional)" icon="chatbox" />
            )}
            {sheets}
        </FormPage>
    );
};

const NewDeal = ({ navigation, companyId = '', stage = 'qualify' }) => {
    const { today } = useSession();
    const { addDeal } = useDealActions();
    const closeDate = addDays(today, USUAL_DAYS_TO_CLOSE);
    return (
        <RecordGate title="New opportunity" result={useTeam()}>
            {({ currency }) => (
                <DealForm
                    navigation={navigation}
                    title="New opportunity"
                    initial={{ name: '', companyId, amount: '', currency, stage, closeDate }}
                    onSave={addDeal}
                />
            )}
        </RecordGate>
    );
};

const DealEditor = ({ navigation, deal }) => {
    const { opened, saveChanges } = useDealEditing(deal);
    const { name, companyId, amount, currency, stage, closeDate, lostReason } = opened;
    return (
        <DealForm
            navigation={navigation}
            title="Edit opportunity"
            deal={opened}
            initial={{
                name,
                companyId,
                amount: formatAmount(amount),
                currency,
                stage,
                closeDate,
                lostReason,
            }}
            onSave={saveChanges}
        />
    );
};

const EditDeal = ({ navigation, id }) => (
    <RecordGate title="Edit opportunity" result={useDeal(id)}>
        {deal => <DealEditor navigation={navigation} deal={deal} />}
    </RecordGate>
);

const OpportunityFormScreen = ({ navigation, route: { params } }) =>
    params?.id ? (
        <EditDeal navigation={navigation} id={params.id} />
    ) : (
        <NewDeal navigation={navigation} {...params} />
    );

export default OpportunityFormScreen;
