import { useState } from 'react';
import { formatDay, formatMoney, STAGE_LABELS } from '@tackline/domain';
import {
    ActionTiles,
    ActivityRow,
    Card,
    DetailHero,
    FactRow,
    ListSection,
    Page,
    Pill,
    RecordGate,
    ScrollBody,
} from '../../components';
import { useActivities } from '../../src/api/activities';
import { useDeal } from '../../src/api/deals';
import { useMemberNames } from '../../src/api/team';
import { useSession } from '../../src/context/SessionContext';
import MoveSheet from './MoveSheet';
import { STAGE_LOOKS } from './stageLooks';

const OpportunityDetail = ({ deal, navigation }) => {
    const { uid } = useSession();
    const nameOf = useMemberNames();
    const [moving, setMoving] = useState(false);

    return (
        <Page title="Opportunity">
            <ScrollBody
                hero={
                    <DetailHero
                        name={deal.name}
                        initialsOf={deal.companyName}
                        subtitle={formatMoney(deal.amount, deal.currency)}
                    >
                        <Pill text={STAGE_LABELS[deal.stage]} {...STAGE_LOOKS[deal.stage]} />
                    </DetailHero>
                }
            >
                <ActionTiles
                    actions={[
                        deal.ownerId === uid && {
                            label: 'Move',
                            icon: 'arrow-forward-circle',
                            onPress: () => setMoving(true),
                        },
                        {
                            label: 'Ask copilot',
                            icon: 'sparkles',
                            onPress: () =>
                                navigation.navigate('Chat', {
                                    contextType: 'opportunity',
                                    contextId: deal.id,
                                }),
                        },
                    ]}
                />
                <Card>
                    <FactRow
                        icon="business"
                        label="Company"
                        value={deal.companyName}
                        onPress={() => navigation.navigate('Company', { id: deal.companyId })}
                    />
                    <FactRow
                        icon="calendar"
                        label="Close date"
                        value={deal.closeDate && formatDay(deal.closeDate)}
                    />
                    <FactRow icon="person" label="Owner" value={nameOf(deal.ownerId)} />
                </Card>
                <ListSection
                    title="Activity"
                    list={useActivities(deal.id)}
                    empty="Nothing has happened yet."
                    renderRow={activity => <ActivityRow activity={activity} plain />}
                />
            </ScrollBody>
            {moving && <MoveSheet deal={deal} onClose={() => setMoving(false)} />}
        </Page>
    );
};

const OpportunityScreen = ({ navigation, route }) => (
    <RecordGate title="Opportunity" result={useDeal(route.params.id)}>
        {deal => <OpportunityDetail deal={deal} navigation={navigation} />}
    </RecordGate>
);

export default OpportunityScreen;
