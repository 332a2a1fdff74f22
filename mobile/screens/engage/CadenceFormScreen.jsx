import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { cadenceSchema, MAX_CADENCE_STEPS } from '@tackline/domain';
import { ActionButton, FormField, FormPage, Notice, RecordGate } from '../../components';
import { useCadence, useCadenceActions } from '../../src/api/cadences';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import CadencePreviewSheet from './CadencePreviewSheet';
import StepFields from './StepFields';

const USUAL_GAP_DAYS = 3;

const asTyped = step => ({ ...step, dayOffset: String(step.dayOffset) });

const CadenceForm = ({ cadence }) => {
    const navigation = useNavigation();
    const { newStep, addCadence, editCadence } = useCadenceActions();
    const [start] = useState(() => ({
        name: cadence?.name ?? '',
        steps: (cadence?.steps ?? [newStep(0)]).map(asTyped),
    }));
    const form = useSchemaForm(cadenceSchema, start);
    const { fields, append, remove } = useFieldArray({
        control: form.control,
        name: 'steps',
        keyName: 'key',
    });
    const [previewed, setPreviewed] = useState(null);

    const addStep = () => {
        const last = Number(form.getValues(`steps.${fields.length - 1}.dayOffset`)) || 0;
        append(asTyped(newStep(last + USUAL_GAP_DAYS)), {
            focusName: `steps.${fields.length}.body`,
        });
    };

    const save = async values => {
        if (cadence) {
            await editCadence(cadence, values);
            navigation.goBack();
        } else {
            navigation.replace('Cadence', { id: (await addCadence(values)).id });
        }
    };

    return (
        <FormPage
            title={cadence ? 'Edit cadence' : 'New cadence'}
            actions={[
                { icon: 'eye', label: 'Preview', onPress: () => setPreviewed(form.getValues()) },
            ]}
            form={form}
            onSubmit={save}
        >
            {cadence?.counts?.enrolled > 0 && (
                <Notice text="Changes apply to the steps that people haven’t had yet. No step is sent twice." />
            )}
            <FormField
                form={form}
                name="name"
                label="Name"
                icon="layers"
                hint="Only your team sees it."
            />
            {fields.map(({ key }, index) => (
                <StepFields
                    key={key}
                    form={form}
                    index={index}
                    onRemove={fields.length > 1 ? () => remove(index) : undefined}
                />
            ))}
            {fields.length < MAX_CADENCE_STEPS ? (
                <ActionButton look="dashed" icon="add" title="Add step" onPress={addStep} />
            ) : (
                <Notice text={`A cadence has at most ${MAX_CADENCE_STEPS} steps.`} />
            )}
            {previewed && (
                <CadencePreviewSheet cadence={previewed} onClose={() => setPreviewed(null)} />
            )}
        </FormPage>
    );
};

const CadenceFormScreen = ({ route }) => {
    const id = route.params?.id;
    const result = useCadence(id);
    return id ? (
        <RecordGate title="Edit cadence" result={result}>
            {cadence => <CadenceForm cadence={cadence} />}
        </RecordGate>
    ) : (
        <CadenceForm />
    );
};

export default CadenceFormScreen;
