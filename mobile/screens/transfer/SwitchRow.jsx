import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { AppText, Card } from '../../components';
import { usePalette } from '../../src/theme';

const SwitchRow = ({ label, hint, value, onChange }) => (
    <Card style={styles.row}>
        <View style={styles.texts}>
            <AppText bold>{label}</AppText>
            {Boolean(hint) && <AppText kind="small">{hint}</AppText>}
        </View>
        <Switch
            aria-label={label}
            color={usePalette().blue}
            value={value}
            onValueChange={onChange}
        />
    </Card>
);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    texts: { flex: 1 },
});

export default SwitchRow;
