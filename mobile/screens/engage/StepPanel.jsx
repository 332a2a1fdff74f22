import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { addDays, formatDay, joinFacts, stepDraftId } from '@tackline/domain';
import { ActionTiles, ListCard, Notice, OptionsSheet } from '../../components';
import { useCadenceActions, useEnrollment } from '../../src/api/cadences';
import { useFeedback } from '../../src/context/FeedbackContext';
import { useServices } from '../../src/context/ServicesContext';
import { useSession } from '../../src/context/SessionContext';
import { useOnline } from '../../src/hooks/useOnline';
import { useTask } from '../../src/hooks/useTask';
import { usePalette } from '../../src/theme';
import { stepPlaceOf } from './mailLooks';
import PostalAddressCard from './PostalAddressCard';

const SNOOZES = { Tomorrow: 1, 'In three days': 3, 'Next week': 7 };

/** Above a step's draft: who it is for, and the ways to put it off. */
const StepPanel = ({ enrollmentId, draftId, beforeSkip }) => {
    const navigation = useNavigation();
    const { DatePicker } = useServices();
    const { dark } = usePalette();
    const online = useOnline();
    const { today } = useSession();
    const { confirm, notify } = useFeedback();
    const { skipStep, snoozeStep } = useCadenceActions();
    const { record: enrollment } = useEnrollment(enrollmentId);
    const [choosing, setChoosing] = useState(null);

    const [putOff, busy] = useTask(async (work, told) => {
        setChoosing(null);
        await work();
        notify(told);
        navigation.goBack();
    });
    const snooze = day =>
        putOff(() => snoozeStep(enrollmentId, day), `Snoozed until ${formatDay(day)}`);
    const skip = async () =>
        (await confirm({
            title: 'Skip this step?',
            message: 'It won’t be sent, and the cadence moves on.',
            action: 'Skip',
        })) &&
        putOff(() => beforeSkip().then(() => skipStep(enrollmentId, draftId)), 'Step skipped');

    if (!enrollment) {
        return null;
    }
    if (enrollment.state !== 'active' || stepDraftId(enrollmentId, enrollment.stepId) !== draftId) {
        return <Notice text={`This step of ${enrollment.cadenceName} is no longer due.`} />;
    }
    return (
        <>
            <ListCard
                title={enrollment.contactName}
                subtitle={joinFacts(enrollment.cadenceName, stepPlaceOf(enrollment))}
                onPress={() => navigation.navigate('Contact', { id: enrollment.contactId })}
            />
            <ActionTiles
                actions={[
                    {
                        label: 'Snooze',
                        icon: 'alarm',
                        tone: 'warning',
                        disabled: busy || !online,
                        onPress: () => setChoosing('span'),
                    },
                    {
                        label: 'Skip step',
                        icon: 'play-skip-forward',
                        tone: 'blue',
                        disabled: busy || !online,
                        onPress: skip,
                    },
                ]}
            />
            <PostalAddressCard />
            {choosing === 'span' && (
                <OptionsSheet
                    title="Snooze until"
                    options={[
                        ...Object.entries(SNOOZES).map(([label, days]) => ({
                            label,
                            hint: formatDay(addDays(today, days)),
                            icon: 'alarm',
                            onPress: () => snooze(addDays(today, days)),
                        })),
                        {
                            label: 'Choose a day',
                            icon: 'calendar',
                            onPress: () => setChoosing('day'),
                        },
                    ]}
                    onClose={() => setChoosing(null)}
                />
            )}
            <DatePicker
                visible={choosing === 'day'}
                day={addDays(today, 1)}
                dark={dark}
                onPick={snooze}
                onCancel={() => setChoosing(null)}
            />
        </>
    );
};

export default StepPanel;
