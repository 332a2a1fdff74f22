import { dayOf, formatDay, formatMoney, isClosedStage } from '@tackline/domain';
import { Card, CompanyFactRow, FactRow, Section } from '../../../components';
import { useSession } from '../../../src/context/SessionContext';
import OwnerRow from '../../settings/OwnerRow';
import { STAGE_LOOKS } from '../stageLooks';

const DealFacts = ({ deal }) => {
    const { timeZone } = useSession();
    return (
        <Section title="Details">
            <Card>
                <CompanyFactRow record={deal} />
                <FactRow
                    icon="cash"
                    label="Amount"
                    value={formatMoney(deal.amount, deal.currency)}
                />
                <FactRow
                    icon="calendar"
                    label={deal.open ? 'Expected close date' : 'Close date'}
                    value={deal.closeDate && formatDay(deal.closeDate)}
                />
                {isClosedStage(deal.stage) && (
                    <FactRow
                        label={deal.stage === 'closed_won' ? 'Won on' : 'Lost on'}
                        value={deal.closedAt && formatDay(dayOf(deal.closedAt, timeZone))}
                        {...STAGE_LOOKS[deal.stage]}
                    />
                )}
                {deal.stage === 'closed_lost' && (
                    <FactRow
                        icon="chatbox"
                        tone="error"
                        label="Reason"
                        value={deal.lostReason}
                        blank="None given"
                    />
                )}
                <OwnerRow collection="opportunities" record={deal} />
            </Card>
        </Section>
    );
};

export default DealFacts;
