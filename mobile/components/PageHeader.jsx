import { StyleSheet } from 'react-native';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

/** A title between the back button, or what is `leading` instead, and the `actions`. */
const PageHeader = ({ title, level = 1, leading, actions = [], onBack }) => {
    const start =
        leading === undefined
            ? onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />
            : leading;
    return (
        <Row gap={0} style={styles.header}>
            {start}
            <AppText
                kind={level === 1 ? 'section' : 'row'}
                role="heading"
                aria-level={level}
                lines={1}
                maxFontSizeMultiplier={1.3}
                style={[styles.title, !start && styles.alone]}
            >
                {title}
            </AppText>
            {actions.filter(Boolean).map(action => (
                <IconButton key={action.label} {...action} />
            ))}
        </Row>
    );
};

const styles = StyleSheet.create({
    header: { minHeight: 54, paddingHorizontal: 6 },
    title: { flex: 1, paddingHorizontal: 4 },
    alone: { paddingLeft: 10 },
});

export default PageHeader;
