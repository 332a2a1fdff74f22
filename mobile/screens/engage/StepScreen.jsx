import { useState } from 'react';
import { nextCadenceStep, stepDraftFields, stepDraftId } from '@tackline/domain';
import { LoadState, Page } from '../../components';
import { useCadence, useEnrollment } from '../../src/api/cadences';
import { useContact } from '../../src/api/contacts';
import { useTeam } from '../../src/api/team';
import { useSession } from '../../src/context/SessionContext';
import MailPage from './MailPage';

/** Opens an enrollment's next step as a filled draft, and stays on that step once it is sent. */
const StepScreen = ({ route }) => {
    const { user: sender } = useSession();
    const { record: team } = useTeam();
    const found = useEnrollment(route.params.id);
    const results = [
        found,
        useCadence(found.record?.cadenceId),
        useContact(found.record?.contactId),
    ];
    const [enrollment, cadence, contact] = results.map(result => result.record);
    const awaited = results.find(result => !result.record);
    const [opened, setOpened] = useState(null);

    const step = !opened && !awaited && nextCadenceStep(enrollment, cadence)?.step;
    if (step) {
        setOpened({
            id: stepDraftId(enrollment.id, step.id),
            start: stepDraftFields(enrollment, cadence, step, { contact, sender, team }),
        });
    }
    return opened ? (
        <MailPage {...opened} />
    ) : (
        <Page title="Cadence step">
            <LoadState status={awaited?.status ?? 'missing'} onRetry={found.refresh} />
        </Page>
    );
};

export default StepScreen;
