import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { countOf, debriefChanges, isClosedStage } from '@tackline/domain';
import { ActionButton, AppText, Notice, Page, Pill, Row, ScrollBody } from '../../components';
import { useDealActions } from '../../src/api/deals';
import { useDraftActions } from '../../src/api/drafts';
import { useNoteActions } from '../../src/api/notes';
import { useFeedback } from '../../src/context/FeedbackContext';
import { useSession } from '../../src/context/SessionContext';
import { useBackButton } from '../../src/hooks/useBackButton';
import { useTask } from '../../src/hooks/useTask';
import { useMoves } from '../pipeline/useMoves';
import ProposalCard, { BeforeAndAfter } from './ProposalCard';

const NOTE = 'Note';
const DRAFT = 'Follow-up draft';

/** The second step of a debrief: what the copilot proposes, applied like any edit by hand. */
const DebriefReview = ({ deal, heading, proposal, onBack, onSaved }) => {
    const { note, draft, unclear, model } = proposal;
    const navigation = useNavigation();
    const { notify } = useFeedback();
    const { editDeal } = useDealActions();
    const { addNote } = useNoteActions();
    const { addDraft } = useDraftActions();
    const { askToClose, sheets } = useMoves();
    const [unticked, setUnticked] = useState({});
    useBackButton(onBack);

    const owned = deal.ownerId === useSession().uid;
    const changes = owned ? debriefChanges(deal, proposal.changes) : [];
    const chosen = changes.filter(({ label }) => !unticked[label]);
    const withNote = !unticked[NOTE];
    const withDraft = Boolean(draft) && !unticked[DRAFT];
    const count = chosen.length + withNote + withDraft;
    const tick = label => ({
        label,
        ticked: !unticked[label],
        onPress: () => setUnticked({ ...unticked, [label]: !unticked[label] }),
    });

    const [apply, applying] = useTask(async () => {
        const values = Object.assign({}, ...chosen.map(change => change.values));
        const approval = isClosedStage(values.stage)
            ? await askToClose({ ...deal, ...values }, values.stage)
            : {};
        if (!approval) {
            return;
        }
        await editDeal(deal, { ...values, ...approval });
        if (withNote) {
            await addNote('opportunity', deal, note);
        }
        const saved = withDraft && (await addDraft(draft));
        onSaved();
        notify('Debrief saved', {
            action: saved && {
                label: 'Open draft',
                onPress: () => navigation.navigate('Draft', { id: saved.id }),
            },
        });
    });

    return (
        <Page
            title="Debrief"
            onBack={onBack}
            footer={
                <ActionButton
                    title={`Apply ${countOf(count, 'update')}`}
                    disabled={count === 0}
                    busy={applying}
                    onPress={apply}
                />
            }
        >
            <ScrollBody gap={10}>
                {heading}
                <Row>
                    <AppText tone="secondary" grow>
                        Untick anything you don’t want.
                    </AppText>
                    {Boolean(model) && <Pill text={model} icon="sparkles" tone="purple" />}
                </Row>
                {!owned && (
                    <Notice text="Only its owner can change this deal. You can still add a note and a draft." />
                )}
                {owned && unclear.length > 0 && (
                    <Notice tone="warning" text={`Too unclear to use: ${unclear.join(', ')}.`} />
                )}
                {changes.map(({ label, before, after }) => (
                    <ProposalCard
                        key={label}
                        {...tick(label)}
                        spoken={`from ${before} to ${after}`}
                    >
                        <BeforeAndAfter before={before} after={after} />
                    </ProposalCard>
                ))}
                <ProposalCard {...tick(NOTE)} spoken={note}>
                    <AppText>{note}</AppText>
                </ProposalCard>
                {draft && (
                    <ProposalCard {...tick(DRAFT)} spoken={`${draft.subject}. ${draft.body}`}>
                        <AppText bold>{draft.subject}</AppText>
                        <AppText kind="small">
                            {draft.to ? `To ${draft.to}` : 'No recipient yet'} · saved, not sent
                        </AppText>
                        <AppText>{draft.body}</AppText>
                    </ProposalCard>
                )}
                <ActionButton look="quiet" compact title="Edit my words" onPress={onBack} />
            </ScrollBody>
            {sheets}
        </Page>
    );
};

export default DebriefReview;
