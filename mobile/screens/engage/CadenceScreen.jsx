import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { formatCount } from '@tackline/domain';
import {
    ActionButton,
    Card,
    Chip,
    ChipRow,
    DeleteButton,
    DetailHero,
    ListSection,
    Page,
    RecordGate,
    Row,
    ScrollBody,
    Section,
    Segments,
    StatTile,
} from '../../components';
import { useCadence, useCadenceEnrollments } from '../../src/api/cadences';
import { useMemberNames } from '../../src/api/team';
import { useSession } from '../../src/context/SessionContext';
import OwnerRow from '../settings/OwnerRow';
import CadencePreviewSheet, { StepCard } from './CadencePreviewSheet';
import { COUNT_TONES, describeCadence } from './CadenceRow';
import EnrollmentRow from './EnrollmentRow';
import EnrollmentSheet from './EnrollmentSheet';
import PostalAddressCard from './PostalAddressCard';

const PARTS = { people: 'People', steps: 'Steps' };
const STATES = { active: 'Active', paused: 'Paused', replied: 'Replied', finished: 'Finished' };

const People = ({ cadence }) => {
    const nameOf = useMemberNames();
    const [state, setState] = useState();
    const [chosen, setChosen] = useState(null);
    const enrollments = useCadenceEnrollments(cadence.id, state && [state]);
    return (
        <>
            <ChipRow>
                {Object.entries(STATES).map(([key, label]) => (
                    <Chip
                        key={key}
                        text={label}
                        selected={key === state}
                        onPress={() => setState(key === state ? undefined : key)}
                    />
                ))}
            </ChipRow>
            <ListSection
                title={STATES[state] ?? 'Everyone'}
                small
                list={enrollments}
                empty={state ? 'No one matches this filter.' : 'No one is enrolled yet.'}
                renderRow={enrollment => (
                    <EnrollmentRow
                        enrollment={enrollment}
                        ownerName={nameOf(enrollment.ownerId)}
                        onPress={setChosen}
                    />
                )}
            />
            {chosen && (
                <EnrollmentSheet
                    enrollment={chosen}
                    from="Cadence"
                    onClose={() => setChosen(null)}
                />
            )}
        </>
    );
};

const Steps = ({ cadence }) => (
    <>
        {cadence.steps.map(({ id, ...step }, index) => (
            <StepCard key={id} index={index} {...step} />
        ))}
        <Section title="About" small>
            <Card>
                <OwnerRow collection="cadences" record={cadence} />
            </Card>
        </Section>
        <DeleteButton
            collection="cadences"
            record={cadence}
            noun="cadence"
            message="Everyone in it stops getting its steps. Mail already sent stays in the log."
        />
    </>
);

const CadencePage = ({ cadence }) => {
    const navigation = useNavigation();
    const { uid } = useSession();
    const [part, setPart] = useState('people');
    const [previewing, setPreviewing] = useState(false);
    const open = route => () => navigation.navigate(route, { id: cadence.id });

    return (
        <Page
            title="Cadence"
            actions={[
                { icon: 'eye', label: 'Preview', onPress: () => setPreviewing(true) },
                cadence.ownerId === uid && {
                    icon: 'create',
                    label: 'Edit cadence',
                    onPress: open('CadenceForm'),
                },
            ]}
            footer={
                <ActionButton
                    icon="person-add"
                    title="Enrol contacts"
                    needsConnection
                    onPress={open('Enrol')}
                />
            }
        >
            <ScrollBody
                gap={12}
                hero={<DetailHero name={cadence.name} subtitle={describeCadence(cadence)} />}
            >
                <PostalAddressCard />
                <Row>
                    {Object.entries(COUNT_TONES).map(([name, tone]) => (
                        <StatTile
                            key={name}
                            figure={formatCount(cadence.counts?.[name] ?? 0)}
                            caption={name}
                            tone={tone}
                        />
                    ))}
                </Row>
                <Segments options={PARTS} value={part} onChange={setPart} />
                {part === 'people' ? <People cadence={cadence} /> : <Steps cadence={cadence} />}
            </ScrollBody>
            {previewing && (
                <CadencePreviewSheet cadence={cadence} onClose={() => setPreviewing(false)} />
            )}
        </Page>
    );
};

const CadenceScreen = ({ route }) => (
    <RecordGate title="Cadence" result={useCadence(route.params.id)}>
        {cadence => <CadencePage cadence={cadence} />}
    </RecordGate>
);

export default CadenceScreen;
