import { StyleSheet, View } from 'react-native';
import { GROUP_PREVIEW_SIZE, SEARCH_GROUPS } from '@tackline/domain';
import { EmptyState, LoadState, RecordList, ScrollBody, Section } from '../../components';
import { useLayout } from '../../src/hooks/useLayout';

const noResults = ({ query, status }) => ({
    icon: 'search',
    title: 'No results',
    hint:
        status === 'ready'
            ? `Nothing matches “${query}”. Try fewer words, or just the start of one.`
            : `Nothing on this phone matches “${query}”.`,
});

const AllGroups = ({ search, renderResult, onGroup }) => {
    const found = Object.entries(search.groups).filter(([, records]) => records.length > 0);
    const loading = search.status === 'loading';
    const { columns } = useLayout();
    const renderGroup = ([name, records]) => (
        <Section
            key={name}
            small
            title={SEARCH_GROUPS[name].label}
            action={
                records.length > GROUP_PREVIEW_SIZE && {
                    title: 'More',
                    label: `More ${name}`,
                    onPress: () => onGroup(name),
                }
            }
        >
            {records.slice(0, GROUP_PREVIEW_SIZE).map(record => renderResult(name, record))}
        </Section>
    );
    return (
        <ScrollBody grid keyboardDismissMode="on-drag">
            <View style={styles.columns}>
                {Array.from({ length: columns }, (unused, column) => (
                    <View key={column} style={styles.column}>
                        {found
                            .filter((group, index) => index % columns === column)
                            .map(renderGroup)}
                    </View>
                ))}
            </View>
            {loading && <LoadState status="loading" />}
            {!loading && found.length === 0 && <EmptyState {...noResults(search)} />}
        </ScrollBody>
    );
};

const OneGroup = ({ search, group, renderResult, onGroup }) => (
    <RecordList
        grid
        list={{
            ...search,
            rows: search.groups[group],
            status: search.status === 'loading' ? 'loading' : 'ready',
        }}
        renderRow={record => renderResult(group, record)}
        empty={{
            ...noResults(search),
            action: { title: 'Search all groups', look: 'soft', onPress: () => onGroup(null) },
        }}
        keyboardDismissMode="on-drag"
    />
);

/** The first results of every group, or all of one. Each new search starts at the top. */
const SearchResults = props => {
    const Results = props.group ? OneGroup : AllGroups;
    return <Results key={`${props.group} ${props.search.query}`} {...props} />;
};

const styles = StyleSheet.create({
    columns: { flexDirection: 'row', gap: 16 },
    column: { flex: 1, gap: 20 },
});

export default SearchResults;
