import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import {
    addDays,
    CURRENCIES,
    dealSchema,
    formatAmount,
    isClosedStage,
    STAGE_LABELS,
} from '@tackline/domain';
import {
    ChoiceField,
    DateField,
    FormField,
    FormPage,
    RecordField,
    RecordGate,
} from '../../components';
import { useDeal, useDealActions } from '../../src/api/deals';
import { useTeam } from '../../src/api/team';
import { useFeedback } from '../../src/context/FeedbackContext';
import { useSession } from '../../src/context/SessionContext';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { changedValues } from '../../src/utils/changedValues';
import { useMoves } from './useMoves';

const USUAL_DAYS_TO_CLOSE = 30;

/** Adds a deal or, given one, saves the fields that the seller changed and no others. */
const DealForm = ({ navigation, title, deal, initial }) => {
    const { addDeal, editDeal } = useDealActions();
    const { notify } = useFeedback();
    const form = useSchemaForm(dealSchema, initial);
    const stage = useWatch({ control: form.control, name: 'stage' });
    const { askToClose, sheets } = useMoves();
    const currencies = Object.fromEntries(
        [initial.currency, ...CURRENCIES].map(code => [code, code]),
    );

    const save = async values => {
        const fields = deal ? changedValues(form, values) : values;
        const answer = isClosedStage(fields.stage) ? await askToClose(values, fields.stage) : {};
        if (!answer) {
            return;
        }
        if (deal) {
            await editDeal(deal, { ...fields, ...answer });
        } else {
            await addDeal({ ...fields, ...answer });
            notify(`Added to ${STAGE_LABELS[values.stage]}`);
        }
        navigation.goBack();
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
    const closeDate = addDays(today, USUAL_DAYS_TO_CLOSE);
    return (
        <RecordGate title="New opportunity" result={useTeam()}>
            {({ currency }) => (
                <DealForm
                    navigation={navigation}
                    title="New opportunity"
                    initial={{ name: '', companyId, amount: '', currency, stage, closeDate }}
                />
            )}
        </RecordGate>
    );
};

// The form holds the deal as it was when it opened, so saving does not draw it again.
const EditForm = memo(
    ({ navigation, deal }) => (
        <DealForm
            navigation={navigation}
            title="Edit opportunity"
            deal={deal}
            initial={{ ...deal, amount: formatAmount(deal.amount) }}
        />
    ),
    (before, after) => before.deal.id === after.deal.id,
);

const EditDeal = ({ navigation, id }) => (
    <RecordGate title="Edit opportunity" result={useDeal(id)}>
        {deal => <EditForm navigation={navigation} deal={deal} />}
    </RecordGate>
);

const OpportunityFormScreen = ({ navigation, route: { params } }) =>
    params?.id ? (
        <EditDeal navigation={navigation} id={params.id} />
    ) : (
        <NewDeal navigation={navigation} {...params} />
    );

export default OpportunityFormScreen;
