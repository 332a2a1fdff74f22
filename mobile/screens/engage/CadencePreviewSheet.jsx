import { useState } from 'react';
import { fillCadenceStep, unfilledTagProblem } from '@tackline/domain';
import { AppText, Notice, RecordField, Sheet } from '../../components';
import { useContact } from '../../src/api/contacts';
import { useRecordChoices } from '../../src/api/search';
import { useTeam } from '../../src/api/team';
import { useSession } from '../../src/context/SessionContext';
import StepCard from './StepCard';

/** The steps as one of the team's contacts would get them. */
const CadencePreviewSheet = ({ cadence, onClose }) => {
    const { user: sender } = useSession();
    const { record: team } = useTeam();
    const [recent] = useRecordChoices('contact', '').rows;
    const [chosenId, setChosenId] = useState(null);
    const { record: contact } = useContact(chosenId ?? recent?.id);
    const fill = (step, firstSubject) =>
        contact ? fillCadenceStep(step, cadence, { contact, sender, team }, firstSubject) : step;
    const first = fill(cadence.steps[0]);
    const footer = [
        sender.signature,
        team?.postalAddress && `${team.name}, ${team.postalAddress}`,
        'Unsubscribe',
    ];

    return (
        <Sheet title="Preview" tall onClose={onClose}>
            <RecordField
                type="contact"
                label="As sent to"
                value={contact?.id}
                onChange={setChosenId}
            />
            {cadence.steps.map((step, index) => {
                const mail = fill(step, first.subject);
                const held = contact && unfilledTagProblem(`${mail.subject} ${mail.body}`);
                return (
                    <StepCard
                        key={step.id}
                        index={index}
                        dayOffset={step.dayOffset}
                        subject={mail.subject}
                        body={mail.body}
                    >
                        <AppText kind="small" tone="muted">
                            {footer.filter(Boolean).join('\n')}
                        </AppText>
                        {Boolean(held) && (
                            <Notice tone="warning" text={`This step would be held. ${held}`} />
                        )}
                    </StepCard>
                );
            })}
        </Sheet>
    );
};

export default CadencePreviewSheet;
