import { useState } from 'react';
import {
    blockedAddressSchema,
    dayOf,
    emailKey,
    formatDay,
    SUPPRESSION_CAUSES,
} from '@tackline/domain';
import {
    FormField,
    FormSheet,
    IconButton,
    ListCard,
    Page,
    Pill,
    RecordList,
    SearchBox,
    Toolbar,
} from '../../components';
import { useSuppression, useSuppressionActions, useSuppressions } from '../../src/api/suppressions';
import { useFeedback } from '../../src/context/FeedbackContext';
import { useSession } from '../../src/context/SessionContext';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';

const EMPTY = {
    icon: 'shield-checkmark',
    tone: 'success',
    title: 'No one is on the list',
    hint: 'Opt-outs, spam complaints and dead addresses land here, and no one on your team can email them.',
};
const NO_RESULTS = {
    icon: 'search',
    title: 'No match',
    hint: 'Type the whole address to check it against the full list.',
};

const AddSheet = ({ onClose }) => {
    const { blockAddress } = useSuppressionActions();
    const form = useSchemaForm(blockedAddressSchema, { email: '' });
    return (
        <FormSheet
            title="Add an address"
            form={form}
            submitTitle="Add to the list"
            needsConnection
            onSubmit={({ email }) => blockAddress(email).then(onClose)}
            onClose={onClose}
        >
            <FormField form={form} name="email" label="Email address" icon="at" kind="email" />
        </FormSheet>
    );
};

const DoNotEmailScreen = () => {
    const { user, timeZone } = useSession();
    const { attempt, confirm } = useFeedback();
    const { allowAddress } = useSuppressionActions();
    const [adding, setAdding] = useState(false);
    const [text, setText] = useState('');
    const sought = emailKey(text);
    const all = useSuppressions();
    const exact = useSuppression(sought);
    const found = exact ? [exact] : all.rows.filter(({ email }) => email.includes(sought));

    const allow = async email =>
        (await confirm({
            title: `Allow mail to ${email}?`,
            message: 'Do this only if they were listed by mistake, or have asked to hear from you.',
            action: 'Allow',
        })) && attempt(() => allowAddress(email));

    return (
        <Page
            title="Do not email"
            actions={[{ icon: 'add', label: 'Add an address', onPress: () => setAdding(true) }]}
        >
            <Toolbar>
                <SearchBox label="Check an address" value={text} onChange={setText} />
            </Toolbar>
            <RecordList
                list={sought ? { ...all, rows: found, hasMore: false } : all}
                empty={sought ? NO_RESULTS : EMPTY}
                renderRow={({ email, cause, createdAt }) => (
                    <ListCard
                        icon="ban"
                        tone="error"
                        title={email}
                        subtitle={`Since ${formatDay(dayOf(createdAt, timeZone))}`}
                        pills={<Pill text={SUPPRESSION_CAUSES[cause].label} tone="error" />}
                        accessory={
                            user.role === 'owner' &&
                            SUPPRESSION_CAUSES[cause].liftable && (
                                <IconButton
                                    icon="close-circle"
                                    tone="muted"
                                    label={`Allow ${email}`}
                                    onPress={() => allow(email)}
                                />
                            )
                        }
                    />
                )}
            />
            {adding && <AddSheet onClose={() => setAdding(false)} />}
        </Page>
    );
};

export default DoNotEmailScreen;
