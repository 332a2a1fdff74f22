import { addDays, nextStepSchema } from '@tackline/domain';
import { Chip, ChipCloud, DateField, FormField, FormPage, RecordGate } from '../../components';
import { useDeal, useDealActions } from '../../src/api/deals';
import { useSession } from '../../src/context/SessionContext';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { changedValues } from '../../src/utils/changedValues';

const USUAL_WAITS = { Today: 0, Tomorrow: 1, 'In 3 days': 3, 'In a week': 7 };

const DueField = field => {
    const { today } = useSession();
    return (
        <>
            <DateField {...field} />
            <ChipCloud>
                {Object.entries(USUAL_WAITS).map(([text, days]) => (
                    <Chip
                        key={text}
                        text={text}
                        selected={field.value === addDays(today, days)}
                        onPress={() => field.onChange(addDays(today, days))}
                    />
                ))}
            </ChipCloud>
        </>
    );
};

const NextStepForm = ({ navigation, deal }) => {
    const { today } = useSession();
    const { editDeal } = useDealActions();
    const form = useSchemaForm(nextStepSchema, {
        nextStep: deal.nextStep,
        nextStepDate: deal.nextStepDate ?? addDays(today, 1),
    });

    const save = async values => {
        await editDeal(deal, deal.nextStepDate ? changedValues(form, values) : values);
        navigation.goBack();
    };

    return (
        <FormPage title="Next step" form={form} onSubmit={save}>
            <FormField
                form={form}
                name="nextStep"
                label="What happens next"
                placeholder="Send the proposal"
                hint={`On ${deal.name}. It shows in Engage, under Today, when it is due.`}
                rows={2}
                autoFocus={!deal.nextStep}
            />
            <FormField form={form} name="nextStepDate" as={DueField} label="Due" />
        </FormPage>
    );
};

const NextStepScreen = ({ navigation, route }) => (
    <RecordGate title="Next step" result={useDeal(route.params.id)}>
        {deal => <NextStepForm navigation={navigation} deal={deal} />}
    </RecordGate>
);

export default NextStepScreen;
