import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import {
    countOf,
    DEFAULT_CURRENCY,
    formatMoneyShort,
    formatMonth,
    OFFLINE_OPEN_DEALS,
    totalOfDeals,
} from '@tackline/domain';
import { Row, StatTile } from '../../components';
import { useTeam } from '../../src/api/team';
import { useSession } from '../../src/context/SessionContext';

/** Each further currency gets a line of its own. With `orMore`, the phone lacks some of the deals. */
const SumTile = ({ deals, caption, tone, orMore }) => {
    const navigation = useNavigation();
    const home = useTeam().record?.currency ?? DEFAULT_CURRENCY;
    const [main, ...others] = totalOfDeals(deals ?? [], home).sums.map(
        ({ amount, currency }) => formatMoneyShort(amount, currency) + (orMore ? '+' : ''),
    );
    return (
        <StatTile
            tone={tone}
            figure={deals ? main : '–'}
            caption={[...others.map(sum => `+ ${sum}`), caption].join('\n')}
            onPress={() => navigation.navigate('Pipeline')}
        />
    );
};

/** The seller's own deals in three sums. `figures` is null until their deals are on the phone. */
const FigureTiles = ({ figures }) => {
    const [month] = formatMonth(useSession().today).split(' ');
    const { open, closing, won } = figures ?? {};
    const orMore = open?.length >= OFFLINE_OPEN_DEALS;
    return (
        <Row wrap>
            <SumTile
                deals={open}
                orMore={orMore}
                caption={open ? countOf(open.length, 'open deal') : 'Open deals'}
            />
            <SumTile
                deals={closing}
                orMore={orMore}
                tone="purple"
                caption={`Closing in ${month}`}
            />
            <SumTile deals={won} tone="success" caption={`Won in ${month}`} />
        </Row>
    );
};

export default memo(FigureTiles);
