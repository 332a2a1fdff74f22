import { StyleSheet } from 'react-native';
import IconButton from './IconButton';
import TextField from './TextField';

const SearchBox = ({ label, value, onChange, ...input }) => (
    <TextField
        aria-label={label}
        placeholder={label}
        icon="search"
        value={value}
        onChange={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        boxStyle={styles.box}
        trailing={
            value && (
                <IconButton
                    icon="close-circle"
                    size={20}
                    tone="muted"
                    label="Clear search"
                    onPress={() => onChange('')}
                />
            )
        }
        {...input}
    />
);

const styles = StyleSheet.create({ box: { minHeight: 46, borderRadius: 12 } });

export default SearchBox;
