import {
    AppText,
    Card,
    EmptyState,
    Glyph,
    IconButton,
    Row,
    ScrollBody,
    Section,
    Tappable,
} from '../../components';
import { useStyles } from '../../src/theme';

const QueryRow = ({ query, onChoose, onRemove }) => {
    const styles = useStyles(stylesFor);
    return (
        <Row gap={0} style={styles.row}>
            <Tappable style={styles.query} onPress={() => onChoose(query)}>
                <Glyph name="time" tone="muted" />
                <AppText lines={1} grow>
                    {query}
                </AppText>
            </Tappable>
            <IconButton
                icon="close"
                size={18}
                tone="muted"
                label={`Forget ${query}`}
                onPress={() => onRemove(query)}
            />
        </Row>
    );
};

/** What Search shows while its box is empty. */
const RecentQueries = ({ recent: { queries, remove, clear }, onChoose }) =>
    queries && (
        <ScrollBody grid keyboardDismissMode="on-drag">
            {queries.length > 0 ? (
                <Section
                    small
                    title="Recent searches"
                    action={{ title: 'Clear', label: 'Clear recent searches', onPress: clear }}
                >
                    <Card flush>
                        {queries.map(query => (
                            <QueryRow
                                key={query}
                                query={query}
                                onChoose={onChoose}
                                onRemove={remove}
                            />
                        ))}
                    </Card>
                </Section>
            ) : (
                <EmptyState
                    icon="search"
                    title="Find anything"
                    hint="Your team’s companies, people, opportunities, news and signals, and the text inside its documents."
                />
            )}
        </ScrollBody>
    );

const stylesFor = palette => ({
    // The card clips the first row's divider.
    row: { marginTop: -1, paddingRight: 4, borderTopWidth: 1, borderColor: palette.border },
    query: {
        flex: 1,
        minHeight: 52,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingLeft: 14,
    },
});

export default RecentQueries;
