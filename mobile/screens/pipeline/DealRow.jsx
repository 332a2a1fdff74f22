import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { formatMoney, formatNearDay, joinFacts, STAGE_LABELS } from '@tackline/domain';
import { AppText, IconButton, ListCard, Pill, WaitingPill } from '../../components';
import { useSession } from '../../src/context/SessionContext';
import OwnerBadge from './OwnerBadge';
import { STAGE_LOOKS } from './stageLooks';
import { useDealHint } from './useDealHint';

/** A deal in a list. With `onMove` its owner can move it. `inStage` leaves its stage unsaid. */
const DealRow = ({ deal, inStage, onMove }) => {
    const navigation = useNavigation();
    const { uid, today } = useSession();
    const { stripe, ...hint } = useDealHint(deal);
    const own = deal.ownerId === uid;
    const move = own && onMove ? () => onMove(deal) : undefined;
    return (
        <ListCard
            title={deal.name}
            initialsOf={deal.companyName}
            subtitle={joinFacts(
                deal.companyName,
                deal.closeDate && formatNearDay(deal.closeDate, today),
            )}
            stripe={stripe}
            pills={
                <>
                    <AppText tone="blue" bold>
                        {formatMoney(deal.amount, deal.currency)}
                    </AppText>
                    {!inStage && deal.stage && (
                        <Pill text={STAGE_LABELS[deal.stage]} {...STAGE_LOOKS[deal.stage]} />
                    )}
                    {Boolean(hint.text) && <Pill {...hint} />}
                    {!own && deal.ownerId && <OwnerBadge ownerId={deal.ownerId} />}
                    {deal.waiting && <WaitingPill />}
                </>
            }
            accessory={
                move && (
                    <IconButton
                        icon="arrow-forward-circle"
                        tone="blue"
                        label={`Move ${deal.name}`}
                        onPress={move}
                    />
                )
            }
            onLongPress={move}
            onPress={() => navigation.navigate('Opportunity', { id: deal.id })}
        />
    );
};

export default memo(DealRow);
