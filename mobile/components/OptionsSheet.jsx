import Card from './Card';
import OptionRow from './OptionRow';
import Sheet from './Sheet';

export const OptionList = ({ options, onClose }) => (
    <Card flush>
        {options.filter(Boolean).map(({ key, onPress, ...option }) => (
            <OptionRow
                key={key ?? option.label}
                onPress={() => {
                    onClose();
                    onPress();
                }}
                {...option}
            />
        ))}
    </Card>
);

/** A menu. Each option holds an OptionRow's props, and choosing one closes the sheet. */
const OptionsSheet = ({ options, onClose, children, ...sheet }) => (
    <Sheet onClose={onClose} {...sheet}>
        {children}
        <OptionList options={options} onClose={onClose} />
    </Sheet>
);

export default OptionsSheet;
