import { StyleSheet } from 'react-native';
import { tint, usePalette } from '../src/theme';
import ActionButton from './ActionButton';
import AppText from './AppText';
import Glyph from './Glyph';
import Row from './Row';

export const TONE_ICONS = {
    error: 'alert-circle',
    warning: 'warning',
    success: 'checkmark-circle',
    blue: 'information-circle',
};

/** A message inside a page. `action` holds the props of a button beside it. */
const Notice = ({ text, tone = 'blue', icon = TONE_ICONS[tone], action }) => (
    <Row
        role={tone === 'error' ? 'alert' : undefined}
        gap={10}
        style={[styles.notice, { backgroundColor: tint(usePalette()[tone]) }]}
    >
        <Glyph name={icon} tone={tone} />
        <AppText kind="small" tone="text" grow>
            {text}
        </AppText>
        {action && <ActionButton look="quiet" compact style={styles.action} {...action} />}
    </Row>
);

const styles = StyleSheet.create({
    notice: { padding: 12, borderRadius: 12 },
    action: { maxWidth: '45%', marginVertical: -10, paddingHorizontal: 4 },
});

export default Notice;
