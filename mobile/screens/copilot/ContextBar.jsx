import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { joinFacts } from '@tackline/domain';
import { Chip, IconButton, Row } from '../../components';
import { GUTTER, readable, useStyles } from '../../src/theme';
import { RECORD_KINDS } from '../../src/utils/recordKinds';

/** The chip that says which record a conversation is about. */
const ContextBar = ({ chip, focus, onChoose, onClear }) => {
    const styles = useStyles(stylesFor);
    const navigation = useNavigation();
    const kind = RECORD_KINDS[chip.contextType];
    const name = joinFacts(
        chip.contextName,
        focus.status === 'missing' ? 'Deleted' : focus.record?.companyName,
    );
    return (
        <View style={styles.bar}>
            <Row gap={0} style={styles.row}>
                <View style={styles.chip}>
                    {kind ? (
                        <Chip
                            text={name}
                            label={`Context: ${name}`}
                            icon={kind.icon}
                            trailingIcon="chevron-down"
                            onPress={onChoose}
                        />
                    ) : (
                        <Chip text="Add context" icon="add" onPress={onChoose} />
                    )}
                </View>
                {focus.record && (
                    <IconButton
                        icon="open"
                        size={20}
                        tone="secondary"
                        label={`Open ${chip.contextName}`}
                        onPress={() => navigation.navigate(kind.route, { id: chip.contextId })}
                    />
                )}
                {kind && (
                    <IconButton
                        icon="close"
                        size={22}
                        tone="secondary"
                        label="Remove context"
                        onPress={onClear}
                    />
                )}
            </Row>
        </View>
    );
};

const stylesFor = palette => ({
    bar: { borderBottomWidth: 1, borderColor: palette.border },
    row: { ...readable, paddingLeft: GUTTER, paddingRight: 6, paddingVertical: 2 },
    chip: { flex: 1, alignItems: 'flex-start' },
});

export default ContextBar;
