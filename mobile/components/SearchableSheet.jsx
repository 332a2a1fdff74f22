import { useState } from 'react';
import EmptyNote from './EmptyNote';
import { OptionList } from './OptionsSheet';
import SearchBox from './SearchBox';
import Sheet from './Sheet';

const MOST_SHOWN = 50;

const Choices = ({ searchLabel, optionsFor, noMatch, onClose }) => {
    const [text, setText] = useState('');
    const options = optionsFor(text.trim());
    return (
        <>
            <SearchBox label={searchLabel} value={text} onChange={setText} />
            {options.length > 0 ? (
                <OptionList options={options.slice(0, MOST_SHOWN)} onClose={onClose} />
            ) : (
                <EmptyNote icon="search" text={noMatch} />
            )}
            {options.length > MOST_SHOWN && (
                <EmptyNote icon="search" text="There are more. Search to find them." />
            )}
        </>
    );
};

/** A long menu under a search box. `optionsFor(text)` gives the options that match. */
const SearchableSheet = ({ title, ...choices }) => (
    <Sheet title={title} tall onClose={choices.onClose}>
        <Choices {...choices} />
    </Sheet>
);

export default SearchableSheet;
