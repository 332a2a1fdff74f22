import Card from './Card';
import OptionRow from './OptionRow';
import Sheet from './Sheet';

/** A menu. Each option holds an OptionRow's props, and choosing one closes the sheet. */
const OptionsSheet = ({ options, onClose, children, ...sheet }) => (
    <Sheet onClose={onClose} {...sheet}>
        {children}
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
    </Sheet>
);

export default OptionsSheet;
