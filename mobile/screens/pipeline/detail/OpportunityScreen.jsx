import { memo } from 'react';
import { formatMoney, isSuggestedDeal, joinFacts, STAGE_LABELS } from '@tackline/domain';
import {
    ActionTiles,
    ActivityRow,
    Chip,
    DeleteButton,
    DetailBody,
    DetailHero,
    ListSection,
    Notice,
    Page,
    Pill,
    RecordGate,
    WaitingPill,
} from '../../../components';
import { useActivitiesAbout } from '../../../src/api/activities';
import { useDeal } from '../../../src/api/deals';
import { useMemberNames } from '../../../src/api/team';
import { useSession } from '../../../src/context/SessionContext';
import { useShareLink } from '../../../src/hooks/useShareLink';
import CopilotCard from '../../copilot/CopilotCard';
import NotesSection from '../../notes/NotesSection';
import SuggestionPage from '../../scout/SuggestionPage';
import { STAGE_LOOKS } from '../stageLooks';
import { useMoves } from '../useMoves';
import DealContacts from './DealContacts';
import DealFacts from './DealFacts';
import HealthSection from './HealthSection';
import NextStepCard from './NextStepCard';
import StageTrack from './StageTrack';

const DealCopilot = memo(({ id, own, navigation }) => (
    <CopilotCard type="opportunity" id={id}>
        {own && (
            <Chip
                text="Debrief"
                icon="mic"
                grow
                onPress={() => navigation.navigate('Debrief', { id })}
            />
        )}
    </CopilotCard>
));

const DealActivity = memo(({ id }) => (
    <ListSection
        title="Activity"
        icon="pulse"
        list={useActivitiesAbout(id)}
        empty="Nothing has happened yet."
        renderRow={activity => <ActivityRow activity={activity} plain />}
    />
));

const OpportunityDetail = ({ deal, navigation }) => {
    const own = deal.ownerId === useSession().uid;
    const nameOf = useMemberNames();
    const { chooseStage, moveTo, sheets } = useMoves();
    const edit = {
        icon: 'create',
        label: 'Edit opportunity',
        onPress: () => navigation.navigate('OpportunityForm', { id: deal.id }),
    };
    const closeAs = (label, stage) =>
        own && deal.open && { label, ...STAGE_LOOKS[stage], onPress: () => moveTo(deal, stage) };

    return (
        <Page title="Opportunity" actions={[own && edit, useShareLink('opportunity', deal.id)]}>
            <DetailBody
                long
                hero={
                    <DetailHero
                        name={deal.name}
                        initialsOf={deal.companyName}
                        subtitle={joinFacts(
                            deal.companyName,
                            formatMoney(deal.amount, deal.currency),
                        )}
                    >
                        <Pill text={STAGE_LABELS[deal.stage]} {...STAGE_LOOKS[deal.stage]} />
                        {deal.waiting && <WaitingPill />}
                    </DetailHero>
                }
                summary={
                    <>
                        {deal.open && <StageTrack stage={deal.stage} />}
                        {!own && deal.ownerId && (
                            <Notice
                                icon="lock-closed"
                                text={`${nameOf(deal.ownerId)} owns this deal. You can read it and add notes.`}
                            />
                        )}
                        {own && (
                            <ActionTiles
                                actions={[
                                    {
                                        label: 'Move',
                                        icon: 'arrow-forward-circle',
                                        tone: 'blue',
                                        onPress: () => chooseStage(deal),
                                    },
                                    closeAs('Won', 'closed_won'),
                                    closeAs('Lost', 'closed_lost'),
                                    {
                                        label: 'Write email',
                                        icon: 'mail',
                                        onPress: () =>
                                            navigation.push('Draft', {
                                                opportunityId: deal.id,
                                                contactId: deal.contactIds[0],
                                            }),
                                    },
                                ]}
                            />
                        )}
                        {deal.open && <NextStepCard deal={deal} own={own} />}
                        {deal.open && <HealthSection deal={deal} />}
                        <DealCopilot id={deal.id} own={own} navigation={navigation} />
                        <DealFacts deal={deal} />
                    </>
                }
            >
                <DealContacts deal={deal} own={own} />
                <NotesSection targetType="opportunity" target={deal} />
                <DealActivity id={deal.id} />
                <DeleteButton
                    collection="opportunities"
                    record={deal}
                    noun="opportunity"
                    message="Its notes go with it. This can’t be undone."
                />
            </DetailBody>
            {sheets}
        </Page>
    );
};

const OpportunityScreen = ({ navigation, route }) => (
    <RecordGate title="Opportunity" result={useDeal(route.params.id)}>
        {deal =>
            isSuggestedDeal(deal) ? (
                <SuggestionPage deal={deal} />
            ) : (
                <OpportunityDetail deal={deal} navigation={navigation} />
            )
        }
    </RecordGate>
);

export default OpportunityScreen;
