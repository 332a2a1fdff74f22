import { useState } from 'react';
import { countOf, joinFacts, MAX_ENROL_AT_ONCE } from '@tackline/domain';
import {
    ActionButton,
    AppText,
    Card,
    FactRow,
    ListCard,
    Page,
    Pill,
    RecordList,
    Row,
    ScrollBody,
    SearchBox,
    SearchNotice,
    Section,
    StatTile,
    Toolbar,
} from '../../components';
import { useCadenceActions } from '../../src/api/cadences';
import { useRecordChoices } from '../../src/api/search';
import { useLeaveGuard } from '../../src/hooks/useLeaveGuard';
import { useTask } from '../../src/hooks/useTask';

const NO_CONTACTS = {
    icon: 'people',
    title: 'No contacts yet',
    hint: 'Save people in Scout, or import them, and they show up here.',
};
const NO_RESULTS = {
    icon: 'search',
    title: 'No one matches',
    hint: 'Try a name, a job title or a company.',
};

const ResultPage = ({ enrolled, skipped, onDone }) => (
    <Page title="Enrol contacts" footer={<ActionButton title="Done" onPress={onDone} />}>
        <ScrollBody>
            <Row>
                <StatTile figure={enrolled} caption="enrolled" tone="success" />
                <StatTile figure={skipped.length} caption="skipped" tone="warning" />
            </Row>
            {enrolled > 0 && (
                <AppText tone="secondary">
                    Each step shows up in Today when it is due. Nothing goes out until you send it.
                </AppText>
            )}
            {skipped.length > 0 && (
                <Section title="Skipped" small>
                    <Card>
                        {skipped.map(({ id, name, reason }) => (
                            <FactRow
                                key={id}
                                icon="person-remove"
                                tone="warning"
                                label={name}
                                value={reason}
                            />
                        ))}
                    </Card>
                </Section>
            )}
        </ScrollBody>
    </Page>
);

/** Chooses contacts for the cadence `id`. The choice outlasts a change of search. */
const EnrolScreen = ({ navigation, route }) => {
    const { enrol } = useCadenceActions();
    const [text, setText] = useState('');
    const [chosen, setChosen] = useState([]);
    const [result, setResult] = useState(null);
    const contacts = useRecordChoices('contact', text);
    const [submit, busy] = useTask(async () => setResult(await enrol(route.params.id, chosen)));
    useLeaveGuard(chosen.length > 0 && !result);

    if (result) {
        return <ResultPage {...result} onDone={navigation.goBack} />;
    }

    const shown = contacts.rows.map(({ id }) => id);
    const allChosen = shown.every(id => chosen.includes(id));
    const set = (ids, on) =>
        setChosen([...chosen.filter(id => !ids.includes(id)), ...(on ? ids : [])]);

    return (
        <Page
            title="Enrol contacts"
            footer={
                <ActionButton
                    title={chosen.length ? `Enrol ${countOf(chosen.length, 'contact')}` : 'Enrol'}
                    disabled={chosen.length === 0}
                    busy={busy}
                    needsConnection
                    onPress={submit}
                />
            }
        >
            <Toolbar>
                <SearchBox label="Search people" value={text} onChange={setText} />
                <SearchNotice search={contacts.search} />
            </Toolbar>
            <RecordList
                list={contacts}
                empty={text.trim() ? NO_RESULTS : NO_CONTACTS}
                header={
                    shown.length > 0 && (
                        <Section
                            title={`Up to ${MAX_ENROL_AT_ONCE} at a time`}
                            small
                            action={{
                                title: allChosen ? 'Select none' : 'Select all',
                                onPress: () => set(shown, !allChosen),
                            }}
                        />
                    )
                }
                renderRow={contact => {
                    const on = chosen.includes(contact.id);
                    return (
                        <ListCard
                            checked={on}
                            title={contact.name}
                            subtitle={joinFacts(contact.title, contact.companyName)}
                            pills={!contact.email && <Pill text="No email" tone="warning" />}

                            onPress={() => set([contact.id], !on)}
                        />
                    );
                }}
            />
        </Page>
    );
};

export default EnrolScreen;
