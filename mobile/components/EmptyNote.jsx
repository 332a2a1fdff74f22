import { memo } from 'react';
import { useStyles } from '../src/theme';
import AppText from './AppText';
import Glyph from './Glyph';
import Row from './Row';

/** Holds the place of a section's rows while it has none. */
const EmptyNote = ({ icon = 'file-tray', text }) => (
    <Row gap={12} style={useStyles(stylesFor).note}>
        <Glyph name={icon} tone="muted" />
        <AppText tone="muted" grow>
            {text}
        </AppText>
    </Row>
);

const stylesFor = palette => ({
    note: { padding: 14, borderRadius: 14, borderWidth: 1, borderColor: palette.border },
});

export default memo(EmptyNote);
