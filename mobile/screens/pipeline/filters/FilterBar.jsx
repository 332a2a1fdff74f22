import { memo, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, Row, SearchBox, Segments } from '../../../components';
import { useSession } from '../../../src/context/SessionContext';
import FilterChips from './FilterChips';
import FilterSheet from './FilterSheet';

const SCOPES = { mine: 'Mine', team: 'Team' };
const TYPING_PAUSE_MS = 200;

/** Keeps keystrokes to itself, so that the board renders only when the typing pauses. */
const DealSearchBox = ({ text, onChange }) => {
    const [typed, setTyped] = useState(null);
    useEffect(() => {
        if (typed === null) {
            return undefined;
        }
        const timer = setTimeout(
            () => {
                onChange({ text: typed });
                setTyped(latest => (latest === typed ? null : latest));
            },
            typed ? TYPING_PAUSE_MS : 0,
        );
        return () => clearTimeout(timer);
    }, [typed, onChange]);
    return (
        <SearchBox
            label="Search deals"
            value={typed ?? text}
            onChange={setTyped}
            style={styles.search}
        />
    );
};

/** Mine or Team, the search box, and the filters. `onChange` takes the fields that changed. */
const FilterBar = ({ filter, onChange, children }) => {
    const { uid } = useSession();
    const [open, setOpen] = useState(false);
    return (
        <>
            <Row>
                <Segments
                    options={SCOPES}
                    value={filter.ownerId === uid ? 'mine' : 'team'}
                    onChange={scope => onChange({ ownerId: scope === 'mine' ? uid : null })}
                    style={styles.scopes}
                />
                <DealSearchBox text={filter.text} onChange={onChange} />
                <IconButton icon="options" label="Filters" onPress={() => setOpen(true)} />
                {children}
            </Row>
            <FilterChips filter={filter} onChange={onChange} />
            {open && (
                <FilterSheet filter={filter} onChange={onChange} onClose={() => setOpen(false)} />
            )}
        </>
    );
};

const styles = StyleSheet.create({
    scopes: { flexGrow: 1, maxWidth: 220 },
    search: { flex: 12 },
});

export default memo(FilterBar);
