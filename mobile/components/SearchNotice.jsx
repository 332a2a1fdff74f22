import Notice from './Notice';

/** Says so when the results of `useSearch` are only what the phone holds. */
const SearchNotice = ({ search }) => {
    if (search.status === 'offline') {
        return <Notice icon="phone-portrait" text="Searching only what’s on this phone." />;
    }
    return search.status === 'error' ? (
        <Notice
            tone="error"
            text="The server didn’t answer, so some results may be missing."
            action={{ title: 'Retry', onPress: search.refresh }}
        />
    ) : null;
};

export default SearchNotice;
