import { StyleSheet } from 'react-native';
import { dealFilterSchema, formatAmount, STAGE_LABELS, STAGES } from '@tackline/domain';
import {
    AppText,
    Chip,
    ChipCloud,
    FieldFrame,
    ChoiceField,
    FormField,
    Row,
    Sheet,
    SubmitButton,
} from '../../../components';
import { useMembers } from '../../../src/api/team';
import { useSession } from '../../../src/context/SessionContext';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import MonthField from './MonthField';

const ANYONE = 'anyone';

const asTyped = cents => (cents === null ? '' : formatAmount(cents));

const StagesField = ({ label, value, onChange }) => (
    <FieldFrame label={label}>
        <ChipCloud>
            {STAGES.map(stage => (
                <Chip
                    key={stage}
                    text={STAGE_LABELS[stage]}
                    selected={value.includes(stage)}
                    onPress={() =>
                        onChange(STAGES.filter(each => value.includes(each) !== (each === stage)))
                    }
                />
            ))}
        </ChipCloud>
    </FieldFrame>
);

const OwnerField = ({ value, onChange, ...field }) => {
    const { uid } = useSession();
    const teammates = useMembers().rows.filter(member => member.id !== uid);
    return (
        <ChoiceField
            options={{
                [ANYONE]: 'Anyone on the team',
                [uid]: 'Me',
                ...Object.fromEntries(teammates.map(member => [member.id, member.name])),
            }}
            value={value ?? ANYONE}
            onChange={id => onChange(id === ANYONE ? null : id)}
            {...field}
        />
    );
};

const FilterForm = ({ filter, onApply }) => {
    const form = useSchemaForm(dealFilterSchema, {
        ...filter,
        minAmount: asTyped(filter.minAmount),
        maxAmount: asTyped(filter.maxAmount),
    });
    return (
        <>
            <FormField form={form} name="stages" as={StagesField} label="Stage" />
            <Row gap={12} style={styles.range}>
                <FormField
                    form={form}
                    name="minAmount"
                    label="Amount from"
                    placeholder="Any"
                    kind="amount"
                    style={styles.bound}
                />
                <FormField
                    form={form}
                    name="maxAmount"
                    label="Amount to"
                    placeholder="Any"
                    kind="amount"
                    style={styles.bound}
                />
            </Row>
            <AppText kind="small" tone="muted" style={styles.hint}>
                In each deal’s own currency.
            </AppText>
            <FormField
                form={form}
                name="ownerId"
                as={OwnerField}
                label="Owner"
                icon="person-circle"
            />
            <FormField form={form} name="closeMonth" as={MonthField} label="Close month" />
            <SubmitButton form={form} title="Show deals" onSubmit={onApply} />
        </>
    );
};

const FilterSheet = ({ filter, onChange, onClose }) => (
    <Sheet title="Filters" tall onClose={onClose}>
        <FilterForm
            filter={filter}
            onApply={values => {
                onClose();
                onChange(values);
            }}
        />
    </Sheet>
);

const styles = StyleSheet.create({
    range: { alignItems: 'flex-start' },
    bound: { flex: 1 },
    hint: { marginTop: -6 },
});

export default FilterSheet;
