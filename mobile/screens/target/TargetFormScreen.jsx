import {
    AppText,
    Card,
    DeleteButton,
    DetailBody,
    DetailHero,
    FormPage,
    Notice,
    Page,
    Pill,
    RecordGate,
} from '../../components';
import { useTarget, useTargetActions } from '../../src/api/targets';
import { useSession } from '../../src/context/SessionContext';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { changedValues } from '../../src/utils/changedValues';
import OwnerRow from '../settings/OwnerRow';
import { nameOfTarget, TARGET_KINDS } from './targetKinds';

/** A record as a form holds it, with numbers as text. */
const typedValues = (blank, record) =>
    Object.fromEntries(
        Object.entries(blank).map(([field, empty]) => {
            const value = record?.[field] ?? empty;
            return [field, Array.isArray(value) ? value : String(value)];
        }),
    );

const TargetForm = ({ collection, record, onDone }) => {
    const { noun, schema, blank, Fields, Verdict, onDelete } = TARGET_KINDS[collection];
    const { addTarget, editTarget } = useTargetActions();
    const form = useSchemaForm(schema, typedValues(blank, record));

    const save = async values => {
        await (record
            ? editTarget(collection, record, changedValues(form, values))
            : addTarget(collection, values));
        onDone();
    };

    return (
        <FormPage
            title={`${record ? 'Edit' : 'New'} ${noun}`}
            form={form}
            onSubmit={save}
            needsConnection={!record}
            note={Verdict && <Verdict form={form} />}
        >
            <Fields form={form} />
            {record && (
                <>
                    <Card>
                        <OwnerRow collection={collection} record={record} />
                    </Card>
                    <DeleteButton
                        collection={collection}
                        record={record}
                        noun={noun}
                        message={onDelete}
                    />
                </>
            )}
        </FormPage>
    );
};

const TeammatesTarget = ({ collection, record }) => {
    const { noun, icon, tone, describe, tags } = TARGET_KINDS[collection];
    return (
        <Page title="Target">
            <DetailBody
                hero={
                    <DetailHero name={nameOfTarget(record)} icon={icon} tone={tone}>
                        {tags(record).map(tag => (
                            <Pill key={tag} text={tag} tone={tone} />
                        ))}
                    </DetailHero>
                }
                summary={
                    <Card>
                        {Boolean(describe(record)) && (
                            <AppText selectable>{describe(record)}</AppText>
                        )}
                        <OwnerRow collection={collection} record={record} />
                    </Card>
                }
            >
                <Notice text={`Only its owner can change this ${noun}.`} />
            </DetailBody>
        </Page>
    );
};

/** Adds an ICP, a solution or a persona or, with an `id`, edits it. */
const TargetFormScreen = ({ navigation, route }) => {
    const { collection, id } = route.params;
    const { uid } = useSession();
    const result = useTarget(collection, id);
    const show = record =>
        record && record.ownerId !== uid ? (
            <TeammatesTarget collection={collection} record={record} />
        ) : (
            <TargetForm collection={collection} record={record} onDone={navigation.goBack} />
        );
    return id ? (
        <RecordGate title="Target" result={result}>
            {show}
        </RecordGate>
    ) : (
        show(null)
    );
};

export default TargetFormScreen;
