import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { MAX_QUERY_LENGTH, SEARCH_GROUPS } from '@tackline/domain';
import { ChoiceChips, MatchCard, Page, SearchBox, SearchNotice, Toolbar } from '../../components';
import { useRecentQueries } from '../../src/api/recentQueries';
import { useSearch } from '../../src/api/search';
import { RECORD_KINDS } from '../../src/utils/recordKinds';
import RecentQueries from './RecentQueries';
import SearchResults from './SearchResults';

const GROUPS = Object.fromEntries(
    Object.entries(SEARCH_GROUPS).map(([name, { label }]) => [name, label]),
);

const SearchScreen = ({ navigation }) => {
    const [text, setText] = useState('');
    const [group, setGroup] = useState(null);
    const recent = useRecentQueries();
    const search = useSearch(text, { group, active: useIsFocused() });
    const idle = search.status === 'idle';

    const type = typed => {
        setText(typed);
        if (!typed) {
            setGroup(null);
        }
    };

    const renderResult = (name, record) => (
        <MatchCard
            key={record.id}
            type={SEARCH_GROUPS[name].type}
            record={record}
            query={search.query}
            onPress={() => {
                Keyboard.dismiss();
                recent.add(text);
                navigation.navigate(RECORD_KINDS[SEARCH_GROUPS[name].type].route, {
                    id: record.id,
                });
            }}
        />
    );

    return (
        <Page title="Search">
            <Toolbar grid>
                <SearchBox
                    label="Search everything"
                    autoFocus
                    maxLength={MAX_QUERY_LENGTH}
                    value={text}
                    onChange={type}
                    onSubmitEditing={() => recent.add(text)}
                />
                {!idle && (
                    <ChoiceChips
                        options={GROUPS}
                        value={group}
                        onChange={name => setGroup(name ?? null)}
                    />
                )}
                <SearchNotice search={search} />
            </Toolbar>
            {idle ? (
                <RecentQueries recent={recent} onChoose={setText} />
            ) : (
                <SearchResults
                    search={search}
                    group={group}
                    renderResult={renderResult}
                    onGroup={setGroup}
                />
            )}
        </Page>
    );
};

export default SearchScreen;
