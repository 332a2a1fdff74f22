import { Fragment } from 'react';
import { Text } from 'react-native';
import { clipText, markMatches } from '@tackline/domain';
import { useSession } from '../src/context/SessionContext';
import { useStyles } from '../src/theme';
import { RECORD_KINDS, SIGNAL_LOOKS } from '../src/utils/recordKinds';
import ListCard from './ListCard';
import Pill from './Pill';
import WaitingPill from './WaitingPill';

const SHOWS_INITIALS = ['company', 'contact'];
const LONGEST_SUBTITLE = 240;

const Marked = ({ text, query }) => {
    const styles = useStyles(stylesFor);
    return markMatches(text, query).map((run, index) => (
        <Fragment key={index}>
            {run.match ? <Text style={styles.match}>{run.text}</Text> : run.text}
        </Fragment>
    ));
};

const pillsOf = record =>
    [
        record.waiting && <WaitingPill key="waiting" />,
        record.status === 'hidden' && (
            <Pill key="hidden" text="Hidden in Scout" icon="eye-off" tone="secondary" />
        ),
    ].filter(Boolean);

/** A record of any `type` as a row, with the words that `query` found marked. */
const MatchCard = ({ type, record, query, onPress }) => {
    const session = useSession();
    const kind = RECORD_KINDS[type];
    const title = record.name ?? record.title;
    const subtitle = record.excerpt || clipText(kind.describe(record, session), LONGEST_SUBTITLE);
    const { icon, tone } = type === 'signal' ? SIGNAL_LOOKS[record.kind] : kind;
    const pills = pillsOf(record);
    return (
        <ListCard
            icon={SHOWS_INITIALS.includes(type) ? undefined : icon}
            tone={tone}
            initialsOf={title}
            title={<Marked text={title} query={query} />}
            subtitle={subtitle && <Marked text={subtitle} query={query} />}
            pills={pills.length > 0 && pills}
            onPress={onPress}
        />
    );
};

const stylesFor = palette => ({ match: { color: palette.blue, fontWeight: '700' } });

export default MatchCard;
