import { memo, useRef } from 'react';
import { countOf, formatCount, STAGE_LABELS } from '@tackline/domain';
import { AppText, Card, ChipRow, Tappable } from '../../components';
import { useLayout } from '../../src/hooks/useLayout';
import { GUTTER, TOUCH_SIZE, useStyles } from '../../src/theme';

/** The stages as segments with their counts. The chosen one scrolls to the middle. */
const StageTabs = ({ pipeline: { stages, figures }, value, onChange }) => {
    const styles = useStyles(stylesFor);
    const { width } = useLayout();
    const scroller = useRef(null);
    const middles = useRef({});

    const reveal = stage =>
        scroller.current?.scrollTo({ x: Math.max(0, middles.current[stage] - width / 2) });

    return (
        <ChipRow ref={scroller}>
            <Card role="tablist" style={styles.track}>
                {stages.map(stage => {
                    const chosen = stage === value;
                    const total = figures.stages[stage];
                    return (
                        <Tappable
                            key={stage}
                            role="tab"
                            label={
                                STAGE_LABELS[stage] +
                                (total ? `. ${countOf(total.count, 'deal')}` : '')
                            }
                            aria-selected={chosen}
                            style={[styles.tab, chosen && styles.chosen]}
                            onLayout={({ nativeEvent: { layout } }) => {
                                middles.current[stage] = GUTTER + layout.x + layout.width / 2;
                                if (chosen) {
                                    reveal(stage);
                                }
                            }}
                            onPress={() => {
                                onChange(stage);
                                reveal(stage);
                            }}
                        >
                            <AppText
                                tone={chosen ? 'onFill' : 'text'}
                                maxFontSizeMultiplier={1.3}
                                style={styles.label}
                            >
                                {STAGE_LABELS[stage]}
                            </AppText>
                            {total && (
                                <AppText
                                    kind="small"
                                    maxFontSizeMultiplier={1.3}
                                    tone={chosen ? 'onFill' : 'muted'}
                                >
                                    {formatCount(total.count)}
                                </AppText>
                            )}
                        </Tappable>
                    );
                })}
            </Card>
        </ChipRow>
    );
};

const stylesFor = palette => ({
    track: { flexDirection: 'row', gap: 0, padding: 2, borderRadius: 12 },
    tab: {
        minHeight: TOUCH_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        paddingHorizontal: 9,
        borderRadius: 10,
    },
    chosen: { backgroundColor: palette.blue },
    label: { fontSize: 14, fontWeight: '600' },
});

export default memo(StageTabs);
