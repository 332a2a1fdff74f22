import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '@tackline/domain';
import {
    ActionButton,
    Card,
    ChoiceChips,
    DeleteButton,
    DetailBody,
    DetailHero,
    ListSection,
    Page,
    RecordGate,
    Row,
    Section,
    Segments,
    StatTile,
} from '../../components';
import { useCadence, useCadenceEnrollments } from '../../src/api/cadences';
import { useMemberNames } from '../../src/api/team';
import { useSession } from '../../src/context/SessionContext';
import { useLayout } from '../../src/hooks/useLayout';
import OwnerRow from '../settings/OwnerRow';
import CadencePreviewSheet from './CadencePreviewSheet';
import { COUNT_TONES, describeCadence } from './CadenceRow';
import EnrollmentRow from './EnrollmentRow';
import EnrollmentSheet from './EnrollmentSheet';
import PostalAddressCard from './PostalAddressCard';
import StepCard from './StepCard';

const PARTS = { people: 'People', steps: 'Steps' };
const STATES = { active: 'Active', paused: 'Paused', replied: 'Replied', finished: 'Finished' };

const People = ({ cadence }) => {
    const nameOf = useMemberNames();
    const [state, setState] = useState();
    const [chosen, setChosen] = useState(null);
    const enrollments = useCadenceEnrollments(cadence.id, state && [state]);
    return (
        <>
            <ChoiceChips options={STATES} value={state} onChange={setState} />
            <ListSection
                title={STATES[state] ?? 'Everyone'}
                small
                icon="people"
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
        <Section title="Details">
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
    const wide = useLayout().columns > 1;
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
            <DetailBody
                hero={
                    <DetailHero
                        name={cadence.name}
                        subtitle={describeCadence(cadence)}
                        icon="layers"
                        tone="indigo"
                    />
                }
                summary={
                    <View style={styles.part}>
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
                        {wide && <Steps cadence={cadence} />}
                    </View>
                }
            >
                <View style={styles.part}>
                    {!wide && <Segments options={PARTS} value={part} onChange={setPart} />}
                    {wide || part === 'people' ? (
                        <People cadence={cadence} />
                    ) : (
                        <Steps cadence={cadence} />
                    )}
                </View>
            </DetailBody>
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

const styles = StyleSheet.create({ part: { gap: 12 } });

export default CadenceScreen;
