import { StyleSheet, View } from 'react-native';
import ActionButton from './ActionButton';
import AppText from './AppText';
import Row from './Row';

/** A titled part of a page. `small` makes the title a group label; `action` is a button's props. */
const Section = ({ title, small, action, children }) => (
    <View style={styles.section}>
        <Row>
            <AppText kind={small ? 'label' : 'section'} role="heading" aria-level={2} grow>
                {title}
            </AppText>
            {action && <ActionButton look="quiet" compact style={styles.action} {...action} />}
        </Row>
        {children}
    </View>
);

const styles = StyleSheet.create({
    section: { gap: 10 },
    action: { maxWidth: '60%', marginVertical: -10, paddingHorizontal: 4, gap: 4 },
});

export default Section;
